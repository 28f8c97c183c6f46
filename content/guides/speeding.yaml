id: speeding
order: 1
title: Превышение скорости
shortTitle: Скорость
icon: speedometer
topicId: topic:speed-limits
searchTerms:
  - какая статья за скорость
  - посчитать превышение
  - остановил за скорость
  - какая часть за превышение
  - первое или повторное превышение
  - скорость с камеры или радара
  - грозит ли лишение за скорость
  - уголовка за скорость
start: speed
nodes:
  speed:
    type: speed
    question: Какое ограничение и какая скорость?
    hint: Берите наименьшее ограничение из действующих для этого ТС на участке.
    limitPresetsKmh: [20, 40, 50, 60, 70, 90, 110, 130]
    bands:
      - { upToKmh: 0, next: within-limit }
      - { upToKmh: 20, next: within-threshold }
      - { upToKmh: 40, next: over-20-detection }
      - { upToKmh: 60, next: over-40-detection }
      - { upToKmh: 80, next: over-60-detection }
      - { next: over-80-detection }

  over-20-detection:
    type: choice
    question: Кто зафиксировал скорость?
    hint: Камера — только прибор, который работает сам, без участия человека.
    options:
      - label: Сотрудник
        next: part-2
      - label: Автоматическая камера
        next: part-2-camera

  over-40-detection:
    type: choice
    question: Кто зафиксировал скорость?
    hint: Камера — только прибор, который работает сам, без участия человека.
    options:
      - label: Сотрудник
        next: over-40-repeat
      - label: Автоматическая камера
        next: over-40-camera-repeat

  over-40-repeat:
    type: choice
    question: Водитель уже наказан за превышение на 41–60 км/ч?
    hint: >-
      Наказание учитывают со вступления постановления в силу и ещё год после его исполнения. Превышения из
      других диапазонов здесь не в счёт.
    options:
      - label: Нет или год уже прошёл
        next: part-3
      - label: Да
        next: part-6

  over-40-camera-repeat:
    type: choice
    question: Собственник уже наказан за превышение на 41–60 км/ч?
    hint: >-
      Наказание учитывают со вступления постановления в силу и ещё год после его исполнения. Превышения из
      других диапазонов здесь не в счёт.
    options:
      - label: Нет или год уже прошёл
        next: part-3-camera
      - label: Да
        next: part-6-camera

  over-60-detection:
    type: choice
    question: Кто зафиксировал скорость?
    hint: Камера — только прибор, который работает сам, без участия человека.
    options:
      - label: Сотрудник
        next: over-60-history
      - label: Автоматическая камера
        next: over-60-camera-repeat

  over-60-history:
    type: choice
    question: Есть ли у водителя лишение или судимость из списка?
    hint: Если подходят оба варианта, выбирайте судимость.
    options:
      - label: Нет
        next: over-60-repeat
      - label: Сейчас лишён прав по ч. 7 ст. 12.9 или ч. 5 ст. 12.15
        next: over-60-prior-detection
      - label: Непогашенная судимость по ст. 264.2 УК
        next: crime-prior-conviction

  over-60-prior-detection:
    type: choice
    question: Как выявлены нарушения, которые привели к лишению?
    hint: 'Важны оба: и первое, и повторное.'
    options:
      - label: Все — сотрудниками
        next: crime-prior-penalty
      - label: Хотя бы одно — камерой
        next: over-60-repeat

  over-60-repeat:
    type: choice
    question: Водитель уже наказан за превышение более чем на 60 км/ч?
    hint: >-
      Наказание учитывают со вступления постановления в силу и ещё год после его исполнения. Превышения до 60
      км/ч включительно здесь не в счёт.
    options:
      - label: Нет или год уже прошёл
        next: part-4
      - label: Да
        next: part-7
      - label: Да, но прав не получал, они истекли или не возвращены после срока лишения
        next: part-4

  over-60-camera-repeat:
    type: choice
    question: Собственник уже наказан за превышение более чем на 60 км/ч?
    hint: >-
      Наказание учитывают со вступления постановления в силу и ещё год после его исполнения. Превышения до 60
      км/ч включительно здесь не в счёт.
    options:
      - label: Нет или год уже прошёл
        next: part-4-camera
      - label: Да
        next: part-7-camera

  over-80-detection:
    type: choice
    question: Кто зафиксировал скорость?
    hint: Камера — только прибор, который работает сам, без участия человека.
    options:
      - label: Сотрудник
        next: over-80-history
      - label: Автоматическая камера
        next: over-80-camera-repeat

  over-80-history:
    type: choice
    question: Есть ли у водителя лишение или судимость из списка?
    hint: Если подходят оба варианта, выбирайте судимость.
    options:
      - label: Нет
        next: over-80-repeat
      - label: Сейчас лишён прав по ч. 7 ст. 12.9 или ч. 5 ст. 12.15
        next: over-80-prior-detection
      - label: Непогашенная судимость по ст. 264.2 УК
        next: crime-prior-conviction

  over-80-prior-detection:
    type: choice
    question: Как выявлены нарушения, которые привели к лишению?
    hint: 'Важны оба: и первое, и повторное.'
    options:
      - label: Все — сотрудниками
        next: crime-prior-penalty
      - label: Хотя бы одно — камерой
        next: over-80-repeat

  over-80-repeat:
    type: choice
    question: Водитель уже наказан за превышение более чем на 60 км/ч?
    hint: >-
      Наказание учитывают со вступления постановления в силу и ещё год после его исполнения. Превышения до 60
      км/ч включительно здесь не в счёт.
    options:
      - label: Нет или год уже прошёл
        next: part-5
      - label: Да
        next: part-7
      - label: Да, но прав не получал, они истекли или не возвращены после срока лишения
        next: part-5

  over-80-camera-repeat:
    type: choice
    question: Собственник уже наказан за превышение более чем на 60 км/ч?
    hint: >-
      Наказание учитывают со вступления постановления в силу и ещё год после его исполнения. Превышения до 60
      км/ч включительно здесь не в счёт.
    options:
      - label: Нет или год уже прошёл
        next: part-5-camera
      - label: Да
        next: part-7-camera

  within-limit:
    type: result
    verdict: noOffence
    title: Превышения нет
    text: >-
      Скорость не выше ограничения. Водитель при этом обязан выбирать её с учётом потока, погоды, видимости и
      состояния дороги.
    refs: [clause:10.1]
    steps:
      - &release
        title: Разрешите ехать дальше
        text: Если других нарушений нет, верните документы.
        refs: [act:order-264:87]

  within-threshold:
    type: result
    verdict: noOffence
    title: До 20 км/ч включительно не наказывают
    text: >-
      Правила нарушены, но ответственность начинается с превышения более чем на 20 км/ч. Ровно 20 км/ч состава
      не образуют.
    refs: [admin:12.9:2, clause:10.1]
    steps:
      - title: Не подменяйте статью
        text: Наказать за такое превышение как за несоблюдение знака тоже нельзя.
        refs: [act:plenum-20:16]
      - *release

  part-2:
    type: result
    verdict: offence
    title: Превышение на 21–40 км/ч
    partIds: [admin:12.9:2]
    condition: notCamera
    text: 'Отдельной части за повтор в этом диапазоне нет: каждое такое превышение квалифицируют одинаково.'
    refs: [admin:12.9:2]
    steps:
      - &explain
        title: Объясните нарушение
        text: Скажите водителю, в чём оно состоит, и проверьте его по базам данных.
        refs: [act:order-264:55, act:order-264:85]
      - &decide
        title: Вынесите постановление на месте
        text: >-
          Копию вручите под расписку. Если водитель оспаривает нарушение или наказание, составьте ещё и
          протокол. Несовершеннолетнего, срочника и курсанта без контракта на месте не штрафуют: нужен
          протокол.
        refs: [admin:28.6:1, admin:28.6:2, act:order-264:103]

  part-3:
    type: result
    verdict: offence
    title: Превышение на 41–60 км/ч
    partIds: [admin:12.9:3]
    condition: notCamera
    text: Действующего наказания за такое же превышение нет, поэтому нарушение не повторное.
    refs: [admin:12.9:3, admin:4.6:1]
    steps:
      - *explain
      - *decide

  part-6:
    type: result
    verdict: offence
    title: Повторное превышение на 41–60 км/ч
    partIds: [admin:12.9:6]
    condition: notCamera
    text: Водитель ещё считается наказанным за такое же превышение.
    refs: [admin:12.9:6, admin:4.6:1]
    steps:
      - &confirm-repeat
        title: Подтвердите повторность
        text: >-
          Проверьте, что прежнее постановление вступило в силу и год после его исполнения не истёк. Если штраф
          уплачен до вступления в силу, год идёт со дня уплаты.
        refs: [admin:4.6, act:plenum-20:22]
      - *decide

  part-4:
    type: result
    verdict: offence
    title: Превышение на 61–80 км/ч
    partIds: [admin:12.9:4]
    condition: notCamera
    text: >-
      Дело рассматривает руководитель подразделения. Он может передать его судье: лишить прав может только
      суд.
    refs: [admin:23.3:2, admin:23.1:2]
    steps:
      - *explain
      - &protocol
        title: Составьте протокол
        text: Разъясните водителю права, дайте прочитать протокол и вручите копию под расписку.
        refs: [act:order-264:103, admin:28.2]
      - &check-licence
        title: Проверьте право управления
        text: >-
          Езду без прав или после лишения оформляют дополнительно. Того, кто права не имеет, лишить нельзя,
          поэтому его повторное превышение можно квалифицировать как первое.
        refs: [act:plenum-20:10, guide:no-licence]

  part-5:
    type: result
    verdict: offence
    title: Превышение более чем на 80 км/ч
    partIds: [admin:12.9:5]
    condition: notCamera
    text: >-
      Дело рассматривает руководитель подразделения. Он может передать его судье: лишить прав может только
      суд.
    refs: [admin:23.3:2, admin:23.1:2]
    steps:
      - *explain
      - *protocol
      - *check-licence

  part-7:
    type: result
    verdict: offence
    title: Повторное превышение более чем на 60 км/ч
    partIds: [admin:12.9:7]
    condition: notCamera
    text: Нарушение выявил сотрудник, поэтому дело рассматривает судья.
    refs: [admin:12.9:7, admin:23.1:1]
    steps:
      - *confirm-repeat
      - *protocol
      - *check-licence

  part-2-camera:
    type: result
    verdict: offence
    title: 'Камера: превышение на 21–40 км/ч'
    partIds: [admin:12.9:2]
    condition: camera
    text: Отвечает собственник ТС. Отдельной части за повтор в этом диапазоне нет.
    refs: [admin:2.6.1:1, admin:12.9:2]
    steps:
      - &camera-decision
        title: Постановление выносят без протокола
        text: Собственника не вызывают. Копию и материалы съёмки отправляют ему в течение трёх дней.
        refs: [admin:28.6:3]
      - &other-driver
        title: Если за рулём был другой
        text: >-
          Собственника освободят от ответственности, если он подаст жалобу и докажет, что ТС было у другого
          лица или похищено.
        refs: [admin:2.6.1:2, act:plenum-20:27]

  part-3-camera:
    type: result
    verdict: offence
    title: 'Камера: превышение на 41–60 км/ч'
    partIds: [admin:12.9:3]
    condition: camera
    text: Отвечает собственник ТС. Ему назначают наименьший штраф из предусмотренных.
    refs: [admin:2.6.1:1, admin:4.1:3.1]
    steps:
      - *camera-decision
      - *other-driver

  part-6-camera:
    type: result
    verdict: offence
    title: 'Камера: повторное превышение на 41–60 км/ч'
    partIds: [admin:12.9:6]
    condition: camera
    text: Отвечает собственник ТС. Ему назначают наименьший штраф из предусмотренных за повтор.
    refs: [admin:2.6.1:1, admin:4.1:3.1]
    steps:
      - *confirm-repeat
      - *camera-decision
      - *other-driver

  part-4-camera:
    type: result
    verdict: offence
    title: 'Камера: превышение на 61–80 км/ч'
    partIds: [admin:12.9:4]
    condition: camera
    text: 'По материалам камеры прав не лишают: собственнику назначают наименьший штраф.'
    refs: [admin:2.6.1:1, admin:4.1:3.1]
    steps:
      - *camera-decision
      - *other-driver

  part-5-camera:
    type: result
    verdict: offence
    title: 'Камера: превышение более чем на 80 км/ч'
    partIds: [admin:12.9:5]
    condition: camera
    text: 'По материалам камеры прав не лишают: собственнику назначают только штраф.'
    refs: [admin:2.6.1:1, admin:4.1:3.1]
    steps:
      - *camera-decision
      - *other-driver

  part-7-camera:
    type: result
    verdict: offence
    title: 'Камера: повторное превышение более чем на 60 км/ч'
    partIds: [admin:12.9:7]
    condition: camera
    text: >-
      Собственнику назначают только штраф. Ни лишения, ни уголовного дела по материалам камеры не бывает,
      сколько бы нарушений ни было раньше.
    refs: [admin:12.9:7, criminal:264.2:note]
    steps:
      - *confirm-repeat
      - *camera-decision
      - *other-driver

  crime-prior-penalty:
    type: result
    verdict: crime
    title: Превышение после лишения за повтор
    partIds: [criminal:264.2:1]
    text: >-
      Водитель лишён прав за повторное превышение или повторный выезд на встречную полосу и снова превысил
      скорость более чем на 60 км/ч. Это признаки преступления.
    refs: [criminal:264.2:1, act:plenum-25:10(4)]
    steps:
      - title: Проверьте прежние постановления
        text: >-
          Они должны вступить в силу и не быть отменены, а срок лишения — ещё идти. Ни одно из этих нарушений
          не должно быть выявлено камерой.
        refs: [act:plenum-25:10(5), act:plenum-25:10(4)]
      - title: Отстраните водителя и задержите ТС
        text: Он управлял, будучи лишённым прав, а это основание для обеих мер.
        refs: [admin:27.12:1, admin:27.13:1]
      - &no-decision
        title: Не выносите постановление за скорость
        text: >-
          Передайте материалы для решения об уголовном деле: административное наказание за то же деяние
          помешает приговору.
        refs: [act:plenum-25:12(1)]
      - &confiscation
        title: Установите собственника ТС
        text: >-
          Машину обвиняемого конфискуют по приговору, даже если она в общей собственности с супругом или
          другими людьми.
        refs: [act:plenum-25:30]

  crime-prior-conviction:
    type: result
    verdict: crime
    title: Превышение при судимости по ст. 264.2 УК
    partIds: [criminal:264.2:2]
    text: >-
      Судимый по этой статье водитель превысил скорость более чем на 60 км/ч. Лишён ли он сейчас прав, для
      этой части неважно.
    refs: [criminal:264.2:2, act:plenum-25:2]
    steps:
      - title: Проверьте судимость
        text: На момент нарушения она должна быть не снята и не погашена.
        refs: [act:plenum-25:10(6)]
      - title: Проверьте право управления
        text: Если водитель лишён прав или не имеет их, отстраните его и задержите ТС.
        refs: [admin:27.12:1, admin:27.13:1]
      - *no-decision
      - *confiscation
