id: no-licence
order: 3
title: Водитель без прав
shortTitle: Нет прав
icon: card-account-details-outline
topicId: topic:licence-categories
searchTerms:
  - водитель без прав что делать
  - забыл права или не имеет
  - какая статья за езду без прав
  - остановил лишенника
  - лишенник второй раз
  - нет нужной категории
  - дал руль бесправнику
  - права просрочены какая статья
start: licence-status
nodes:
  licence-status:
    type: choice
    question: Что с правом управления?
    options:
      - label: Есть, но удостоверения нет при себе
        next: electronic-licence
      - label: Не получал или нет нужной категории
        next: driving-lesson
      - label: Удостоверение истекло
        next: unlicensed-intoxication
      - label: Лишён, срок ещё идёт
        next: deprived-intoxication
      - label: Срок лишения вышел, условия возврата не выполнены
        next: unlicensed-intoxication
      - label: Ограничено приставом
        next: restricted-by-bailiff
      - label: Оформляю того, кто передал руль
        next: handover-recipient

  electronic-licence:
    type: choice
    question: Водитель показал QR-код удостоверения?
    hint: Подходит код из многофункционального сервиса обмена информацией, связанного с Госуслугами.
    options:
      - label: Да
        next: licence-shown
      - label: Нет
        next: licence-not-carried

  driving-lesson:
    type: choice
    question: Это учебная езда?
    hint: Обучение с инструктором на учебном ТС по разделу 21 ПДД.
    options:
      - label: Нет
        next: unlicensed-intoxication
      - label: Да
        next: learner

  unlicensed-intoxication:
    type: choice
    question: Есть признаки опьянения?
    options:
      - label: Нет
        next: unlicensed
      - label: Да
        next: test-for-intoxication

  deprived-intoxication:
    type: choice
    question: Есть признаки опьянения?
    options:
      - label: Нет
        next: deprived-history
      - label: Да
        next: test-for-intoxication

  deprived-history:
    type: choice
    question: Его уже наказывали за езду после лишения?
    hint: >-
      Наказание учитывают до истечения года после его исполнения. Если подходит несколько вариантов, выбирайте
      нижний.
    options:
      - label: Нет или сроки истекли
        next: deprived-arrest
      - label: Наказан по ч. 2 ст. 12.7
        next: deprived-repeat
      - label: Наказан по ч. 4 ст. 12.7
        next: crime-prior-penalty
      - label: Судим по ст. 264.3 УК или п. «в» ч. 2, 4, 6 ст. 264 УК
        next: crime-prior-conviction

  deprived-arrest:
    type: choice
    question: Можно ли назначить водителю арест?
    hint: >-
      Нельзя беременным, матерям и одиноким отцам детей до 14 лет или детей-инвалидов, несовершеннолетним,
      инвалидам I и II групп, военнослужащим, сотрудникам со специальными званиями. Полный список — в ч. 2 ст.
      3.9 КоАП.
    options:
      - label: Можно
        next: deprived
      - label: Нельзя
        next: deprived-no-arrest

  handover-recipient:
    type: choice
    question: Кому передали управление?
    options:
      - label: Тому, у кого заведомо нет прав или кто лишён
        next: handed-to-unlicensed
      - label: Тому, кто не взял удостоверение с собой
        next: handed-without-documents
      - label: Работнику без прав, которого допустили к рейсу
        next: admitted-by-employer

  licence-shown:
    type: result
    verdict: noOffence
    title: QR-код заменяет удостоверение
    text: Показ сведений по такому коду приравнен к предъявлению самого удостоверения.
    refs: [clause:2.1.1]
    steps:
      - title: Разрешите ехать дальше
        text: Сверьте сведения. Если других нарушений нет, водитель может продолжить путь.
        refs: [act:order-264:87]

  licence-not-carried:
    type: result
    verdict: offence
    title: Удостоверения нет при себе
    partIds: [admin:12.3:2]
    text: Право управления у водителя есть, поэтому это не езда без прав.
    refs: [admin:12.3:2, act:plenum-20:8]
    steps:
      - &database
        title: Проверьте водителя по базам
        text: Уточните категории, срок действия удостоверения с учётом продлений и сведения о лишении.
        refs: [act:order-264:85]
      - &decide
        title: Вынесите постановление на месте
        text: Копию вручите под расписку. Если нарушение или наказание оспаривают, составьте ещё и протокол.
        refs: [admin:28.6:1, admin:28.6:2]
      - title: Не отстраняйте и не задерживайте ТС
        text: Этой части нет среди оснований ни для одной из мер.
        refs: [admin:27.12:1, admin:27.13:1]

  learner:
    type: result
    verdict: noOffence
    title: Учебная езда — не нарушение
    text: Ученик за управление без прав не отвечает. Обучающий приравнен к водителю.
    refs: [admin:12.7:1, act:plenum-20:1]
    steps:
      - title: Проверьте условия обучения
        text: >-
          ТС должно быть оборудовано как учебное и иметь опознавательные знаки. Требования к ученику и
          обучающему — в разделе 21 ПДД.
        refs: [clause:21.5]

  unlicensed:
    type: result
    verdict: offence
    title: Управление без права
    partIds: [admin:12.7:1]
    text: >-
      Права нет у того, кто его не получал, не имеет нужной категории, ездит с истёкшим удостоверением или
      после лишения не выполнил условия возврата.
    refs: [act:plenum-20:8, act:plenum-20:9, act:plenum-20:13]
    steps:
      - *database
      - &removal
        title: Отстраните от управления
        text: >-
          При двух понятых или под видео. Составьте протокол либо внесите запись в другой процессуальный
          документ.
        refs: [admin:27.12:1, admin:27.12:3]
      - &detention
        title: Задержите ТС
        text: >-
          Задержание прекращают на месте, если до отъезда эвакуатора причина устранена и есть кому законно
          сесть за руль.
        refs: [admin:27.13:1, admin:27.13:1.1]
      - &police-report
        title: Составьте протокол
        text: Дело рассматривает руководитель подразделения, а не инспектор на месте.
        refs: [admin:23.3:2, act:order-264:103]
      - &handover
        title: Выясните, кто передал руль
        text: Если он знал, что прав у водителя нет, он отвечает отдельно.
        refs: [admin:12.7:3]

  test-for-intoxication:
    type: result
    verdict: procedure
    title: Сначала освидетельствование
    text: >-
      Если опьянение подтвердится или водитель откажется ехать к врачу, статья будет другой. Если он трезв,
      вернитесь к этому вопросу и ответьте «Нет».
    refs: [act:plenum-20:13, guide:intoxication]
    steps:
      - *removal
      - title: Предложите тест на месте
        text: >-
          При отказе, несогласии или отрицательном результате при сохранившихся признаках направьте водителя к
          врачу.
        refs: [admin:27.12:1.1]
      - title: Учтите совокупность
        text: >-
          Ч. 3 ст. 12.8 и ч. 2 ст. 12.26 КоАП уже охватывают езду без прав. Отдельно её оформляют при правах
          другой категории и при уголовном деле за опьянение.
        refs: [act:plenum-20:13]

  deprived:
    type: result
    verdict: offence
    title: Управление после лишения
    partIds: [admin:12.7:2]
    text: Лишение по постановлению или приговору действует на все категории сразу. Дело рассматривает судья.
    refs: [act:plenum-20:8, admin:23.1:1]
    steps:
      - *removal
      - *detention
      - &seize-licence
        title: Изымите удостоверение, если оно не сдано
        text: Сделайте запись об этом в протоколе. Пока водитель уклонялся от сдачи, срок лишения не шёл.
        refs: [act:order-264:115, admin:32.7:2]
      - &court-report
        title: Составьте протокол для судьи
        text: Разъясните водителю права и вручите копию под расписку. Дело рассмотрят только с его участием.
        refs: [admin:28.2, admin:25.1:3]

  deprived-no-arrest:
    type: result
    verdict: offence
    title: Управление после лишения, арест невозможен
    partIds: [admin:12.7:2]
    condition: cannotBeArrested
    text: Судья выберет другое наказание. Для обязательных работ есть свой список исключений.
    refs: [admin:3.9:2, admin:3.13:3]
    steps:
      - *removal
      - *detention
      - *seize-licence
      - *court-report

  deprived-repeat:
    type: result
    verdict: offence
    title: Повторное управление после лишения
    partIds: [admin:12.7:4]
    text: >-
      Водитель ещё считается наказанным за первую такую поездку. После наказания по этой части следующая
      поездка в период лишения станет преступлением.
    refs: [admin:12.7:4, criminal:264.3:1]
    steps:
      - &confirm-penalty
        title: Проверьте прежнее постановление
        text: Оно должно вступить в силу и не быть отменено, а год после его исполнения — не истечь.
        refs: [admin:4.6:1, act:plenum-25:10(5)]
      - *removal
      - *detention
      - *seize-licence
      - *court-report

  crime-prior-penalty:
    type: result
    verdict: crime
    title: Езда после наказания за повтор
    partIds: [criminal:264.3:1]
    text: >-
      Водитель лишён прав и уже наказан за повторную езду после лишения. Преступление окончено, как только ТС
      тронулось.
    refs: [criminal:264.3:1, act:plenum-25:10(8)]
    steps:
      - *confirm-penalty
      - &confirm-deprivation
        title: Подтвердите лишение
        text: Его срок должен идти на момент этой поездки.
        refs: [act:plenum-25:10(4)]
      - *removal
      - &inquiry
        title: Передайте материалы для уголовного дела
        text: 'Административное наказание за ту же поездку не назначают: оно помешает приговору.'
        refs: [admin:12.7:4, act:plenum-25:12(1)]
      - &confiscation
        title: Установите собственника ТС
        text: Машина, которая принадлежит обвиняемому, в том числе вместе с супругом, подлежит конфискации.
        refs: [act:plenum-25:30]

  crime-prior-conviction:
    type: result
    verdict: crime
    title: Езда после лишения при судимости
    partIds: [criminal:264.3:2]
    text: >-
      Водитель лишён прав и судим за такую же езду либо за тяжкое ДТП, которое совершил без прав или после
      лишения.
    refs: [criminal:264.3:2]
    steps:
      - title: Проверьте судимость
        text: >-
          На момент поездки она должна быть не снята и не погашена. Если есть ещё и административное
          наказание, применяют только эту, более тяжкую часть.
        refs: [act:plenum-25:10(6)]
      - *confirm-deprivation
      - *removal
      - *inquiry
      - *confiscation

  restricted-by-bailiff:
    type: result
    verdict: procedure
    title: Ограничение пристава — это ст. 17.17 КоАП
    text: >-
      Временное ограничение по исполнительному производству — не лишение. За такую поездку водитель отвечает
      по отдельной статье вне главы 12.
    refs: [act:plenum-20:10, act:law-196:28]
    steps:
      - title: Не наказывайте передавшего руль
        text: Передача управления такому водителю не считается передачей человеку без прав.
        refs: [act:plenum-20:10]

  handed-to-unlicensed:
    type: result
    verdict: offence
    title: Передача руля человеку без прав
    partIds: [admin:12.7:3]
    text: >-
      Состав есть, только если передавший знал, что водитель не имеет права управления или лишён его. Учебная
      езда — исключение.
    refs: [admin:12.7:3, act:plenum-20:10]
    steps:
      - title: Опросите обоих
        text: Выясните, кто передал управление и что он знал о правах водителя.
        refs: [act:order-264:102]
      - *police-report

  handed-without-documents:
    type: result
    verdict: offence
    title: Передача руля водителю без удостоверения при себе
    partIds: [admin:12.3:3]
    text: >-
      Право управления у водителя есть, но документа с собой нет. Сам водитель отвечает по ч. 2 ст. 12.3 КоАП.
    refs: [admin:12.3:3, clause:2.7]
    steps:
      - *decide

  admitted-by-employer:
    type: result
    verdict: offence
    title: Допуск к рейсу без права управления
    partIds: [admin:12.32:0]
    text: >-
      Отвечают организация и должностное лицо, ответственное за эксплуатацию ТС. Нужен умысел: выясните,
      проверяли ли удостоверение перед выездом.
    refs: [admin:12.32:0, act:plenum-20:21]
    steps:
      - title: Составьте рапорт
        text: >-
          Опросите водителя и приложите копии документов. По рапорту решат, возбуждать ли дело против
          организации и должностного лица.
        refs: [act:order-264:56]
