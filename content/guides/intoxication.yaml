id: intoxication
order: 2
title: Опьянение и отказ от освидетельствования
shortTitle: Опьянение
icon: glass-wine
topicId: topic:intoxication-procedure
searchTerms:
  - остановил пьяного что делать
  - какая статья за пьянку
  - отказался продувать
  - отказался ехать в наркологию
  - пьяный второй раз
  - пьяный и без прав
  - административка или уголовка за пьянку
  - не согласен с алкотестером
start: breath-test
nodes:
  breath-test:
    type: choice
    question: Что показало освидетельствование на месте?
    hint: Показания прибора — в миллиграммах на литр выдыхаемого воздуха.
    options:
      - label: Ещё не проводили
        next: start-procedure
      - label: Больше 0,16 мг/л, водитель согласен
        next: intoxicated-history
      - label: Больше 0,16 мг/л, водитель не согласен
        next: medical-examination
      - label: 0,16 мг/л или меньше, но признаки есть
        next: medical-examination
      - label: 0,16 мг/л или меньше, признаков нет
        next: sober
      - label: Водитель отказался дышать в прибор
        next: medical-examination-after-refusal
      - label: Водитель без сознания или тяжело травмирован
        next: medical-examination-helpless
      - label: 'Другое: передал руль, выпил после ДТП или остановки, велосипедист'
        next: other-case

  medical-examination:
    type: choice
    question: Чем закончилось медицинское освидетельствование?
    hint: Отказом считается и уклонение от любого из исследований у врача.
    options:
      - label: Ещё не направляли
        next: refer-to-medical-examination
      - label: Водитель отказался
        next: refusal-history
      - label: Опьянение установлено
        next: intoxicated-history
      - label: Опьянение не установлено
        next: sober

  medical-examination-after-refusal:
    type: choice
    question: Чем закончилось медицинское освидетельствование?
    hint: Отказом считается и уклонение от любого из исследований у врача.
    options:
      - label: Ещё не направляли
        next: breath-test-refused
      - label: Водитель отказался
        next: refusal-history
      - label: Опьянение установлено
        next: intoxicated-history
      - label: Опьянение не установлено
        next: sober

  medical-examination-helpless:
    type: choice
    question: Чем закончилось медицинское освидетельствование?
    options:
      - label: Ещё не направляли
        next: helpless-driver
      - label: Опьянение установлено
        next: intoxicated-history
      - label: Опьянение не установлено
        next: sober

  intoxicated-history:
    type: choice
    question: Водителя уже наказывали за опьянение или отказ?
    hint: >-
      Наказание учитывают со вступления постановления в силу и ещё год после его исполнения. Ч. 2 ст. 12.8 и
      ч. 3 ст. 12.27 КоАП не в счёт. Если есть и наказание, и судимость, выбирайте судимость.
    options:
      - label: Нет или сроки истекли
        next: intoxicated-licence
      - label: Наказан по ч. 1 или 3 ст. 12.8 либо ст. 12.26
        next: crime-prior-penalty
      - label: Судим по ст. 264.1 УК или за ДТП в опьянении (ч. 2, 4, 6 ст. 264 УК)
        next: crime-prior-conviction

  intoxicated-licence:
    type: choice
    question: Есть ли у водителя право управления?
    hint: >-
      Права нет и у того, чьё удостоверение истекло или кто после лишения не выполнил условия его возврата.
      При ограничении пристава выбирайте «Есть».
    options:
      - label: Есть
        next: intoxicated
      - label: Есть, но другой категории
        next: intoxicated-other-category
      - label: Нет или лишён
        next: intoxicated-arrest

  intoxicated-arrest:
    type: choice
    question: Можно ли назначить водителю арест?
    hint: >-
      Нельзя беременным, матерям и одиноким отцам детей до 14 лет или детей-инвалидов, несовершеннолетним,
      инвалидам I и II групп, военнослужащим, сотрудникам со специальными званиями. Полный список — в ч. 2 ст.
      3.9 КоАП.
    options:
      - label: Можно
        next: intoxicated-unlicensed
      - label: Нельзя
        next: intoxicated-unlicensed-no-arrest

  refusal-history:
    type: choice
    question: Водителя уже наказывали за опьянение или отказ?
    hint: >-
      Наказание учитывают со вступления постановления в силу и ещё год после его исполнения. Ч. 2 ст. 12.8 и
      ч. 3 ст. 12.27 КоАП не в счёт. Если есть и наказание, и судимость, выбирайте судимость.
    options:
      - label: Нет или сроки истекли
        next: refusal-licence
      - label: Наказан по ч. 1 или 3 ст. 12.8 либо ст. 12.26
        next: crime-prior-penalty
      - label: Судим по ст. 264.1 УК или за ДТП в опьянении (ч. 2, 4, 6 ст. 264 УК)
        next: crime-prior-conviction

  refusal-licence:
    type: choice
    question: Есть ли у водителя право управления?
    hint: >-
      Права нет и у того, чьё удостоверение истекло или кто после лишения не выполнил условия его возврата.
      При ограничении пристава выбирайте «Есть».
    options:
      - label: Есть
        next: refusal
      - label: Есть, но другой категории
        next: refusal-other-category
      - label: Нет или лишён
        next: refusal-arrest

  refusal-arrest:
    type: choice
    question: Можно ли назначить водителю арест?
    hint: >-
      Нельзя беременным, матерям и одиноким отцам детей до 14 лет или детей-инвалидов, несовершеннолетним,
      инвалидам I и II групп, военнослужащим, сотрудникам со специальными званиями. Полный список — в ч. 2 ст.
      3.9 КоАП.
    options:
      - label: Можно
        next: refusal-unlicensed
      - label: Нельзя
        next: refusal-unlicensed-no-arrest

  other-case:
    type: choice
    question: Что произошло?
    options:
      - label: Передал управление пьяному
        next: handed-over
      - label: Выпил после ДТП или остановки, до освидетельствования
        next: drank-after-stop
      - label: Организация или ИП допустили пьяного к рейсу
        next: admitted-by-employer
      - label: Пьяный ехал на велосипеде или повозке
        next: intoxicated-cyclist

  start-procedure:
    type: result
    verdict: procedure
    title: Отстраните водителя и предложите тест
    text: >-
      Достаточно одного признака: запаха алкоголя изо рта, неустойчивой позы, нарушенной речи, резко
      изменившегося цвета лица или поведения не по обстановке.
    refs: [act:decree-1882:2, admin:27.12:1]
    steps:
      - &witnesses
        title: Пригласите двух понятых или включите видео
        text: Без этого нельзя ни отстранить водителя, ни освидетельствовать, ни направить к врачу.
        refs: [admin:27.12:2]
      - title: Отстраните от управления
        text: Составьте протокол либо внесите запись об отстранении в другой процессуальный документ.
        refs: [admin:27.12:3]
      - title: Расскажите о приборе
        text: До теста объясните водителю порядок и сообщите о поверке прибора.
        refs: [act:decree-1882:4]
      - title: Проведите тест и составьте акт
        text: Приложите распечатку прибора, копию акта вручите водителю.
        refs: [act:decree-1882:7]

  refer-to-medical-examination:
    type: result
    verdict: procedure
    title: Направьте на медицинское освидетельствование
    text: >-
      Водитель не согласен с прибором либо прибор опьянения не показал, а признаки есть. В обоих случаях
      решает врач.
    refs: [admin:27.12:1.1, act:decree-1882:8]
    steps:
      - *witnesses
      - title: Оформите акт теста
        text: Приложите распечатку прибора. Если водитель не согласен с результатом, запишите это в акте.
        refs: [act:decree-1882:7, act:order-264:117]
      - &referral
        title: Составьте протокол о направлении
        text: Укажите в нём основание направления, копию вручите водителю.
        refs: [admin:27.12:3.1, admin:27.12:4]
      - &transport
        title: Доставьте водителя к врачу
        text: Везёт сотрудник. Исключение — медицинская эвакуация при угрозе жизни.
        refs: [act:decree-1882:11]

  breath-test-refused:
    type: result
    verdict: procedure
    title: Отказ дышать в прибор — ещё не ст. 12.26
    text: >-
      Он лишь даёт основание направить водителя к врачу. Состав появится, если водитель откажется и от
      медицинского освидетельствования.
    refs: [admin:27.12:1.1, act:plenum-20:11]
    steps:
      - title: Зафиксируйте отказ
        text: Нужны двое понятых или видеозапись. Акт освидетельствования не составляют.
        refs: [act:order-264:117, act:decree-1882:7]
      - *referral
      - *transport

  helpless-driver:
    type: result
    verdict: procedure
    title: К врачу без теста на месте
    text: >-
      Водителю в беспомощном состоянии тест не предлагают. Опьянение у него устанавливают лабораторным
      исследованием.
    refs: [act:plenum-20:11]
    steps:
      - title: Сначала помощь
        text: Вызовите скорую и до её приезда оказывайте первую помощь.
        refs: [act:order-264:93]
      - *referral

  sober:
    type: result
    verdict: noOffence
    title: Опьянение не установлено
    text: >-
      Для состава нужно больше 0,16 мг/л в выдохе, от 0,3 г/л в крови либо наркотики или психотропные вещества
      в организме. За один лишь отказ дышать в прибор не наказывают.
    refs: [admin:12.8:note, act:plenum-20:11]
    steps:
      - title: Вручите копию акта
        text: Водитель получает её при любом результате.
        refs: [admin:27.12:7]
      - title: Разрешите ехать дальше
        text: Отстранение действует, пока есть его причина. Если других оснований нет, верните документы.
        refs: [admin:27.12:1, act:order-264:87]

  intoxicated:
    type: result
    verdict: offence
    title: Управление в состоянии опьянения
    partIds: [admin:12.8:1]
    text: >-
      Опьянение подтверждено актом, действующего наказания или судимости за то же нет. Дело рассматривает
      судья.
    refs: [admin:12.8:1, act:plenum-20:11]
    steps:
      - &removal
        title: Проверьте, что отстранение оформлено
        text: Нужен протокол или запись в другом процессуальном документе, при понятых либо под видео.
        refs: [admin:27.12:2, admin:27.12:3]
      - &report-with-result
        title: Составьте протокол и приложите акт
        text: Копии протокола и акта освидетельствования вручите водителю.
        refs: [admin:27.12:7, admin:28.2:6]
      - &history
        title: Приложите сведения о прошлых наказаниях
        text: >-
          Из дела должно быть видно, что наказания и судимости за опьянение или отказ нет. Иначе судья вернёт
          протокол.
        refs: [act:plenum-20:13]
      - &detention
        title: Задержите ТС
        text: >-
          Задержание прекращают на месте, если до отъезда эвакуатора причина устранена и есть кому законно
          сесть за руль.
        refs: [admin:27.13:1, admin:27.13:1.1]

  intoxicated-other-category:
    type: result
    verdict: offence
    title: Опьянение без нужной категории
    partIds: [admin:12.8:1, admin:12.7:1]
    text: >-
      Права другой категории у водителя есть, поэтому нарушений два: опьянение и управление без права. Ч. 3
      ст. 12.8 КоАП здесь не применяют.
    refs: [act:plenum-20:13]
    steps:
      - *removal
      - &two-reports
        title: Составьте два протокола
        text: >-
          По одному на каждое нарушение. Дело об управлении без права рассматривает полиция, второе — судья.
        refs: [act:order-264:103, admin:23.1:1, admin:23.3:1]
      - *history
      - *detention

  intoxicated-unlicensed:
    type: result
    verdict: offence
    title: Опьянение без права управления
    partIds: [admin:12.8:3]
    text: Эта часть охватывает и езду без прав, поэтому ст. 12.7 КоАП дополнительно не вменяют.
    refs: [act:plenum-20:13, act:ruling-2-2022-35]
    steps:
      - *removal
      - *report-with-result
      - *history
      - *detention
      - &custody
        title: Обеспечьте явку к судье
        text: >-
          Дело рассматривают с участием водителя. При необходимости его задерживают, но не дольше 48 часов с
          доставления, считая время вытрезвления.
        refs: [admin:25.1:3, admin:27.5:4, admin:27.5:3]

  intoxicated-unlicensed-no-arrest:
    type: result
    verdict: offence
    title: Опьянение без права управления, арест невозможен
    partIds: [admin:12.8:3]
    condition: cannotBeArrested
    text: Вместо ареста судья назначает штраф. Езду без прав по ст. 12.7 КоАП дополнительно не вменяют.
    refs: [admin:3.9:2, act:plenum-20:13]
    steps:
      - *removal
      - *report-with-result
      - *history
      - *detention

  refusal:
    type: result
    verdict: offence
    title: Отказ от медицинского освидетельствования
    partIds: [admin:12.26:1]
    text: >-
      Состав образует сам отказ от законного требования, даже если водитель трезв. Дело рассматривает судья.
    refs: [admin:12.26:1, act:plenum-20:11]
    steps:
      - &lawful-referral
        title: Проверьте законность направления
        text: >-
          Сначала водителю должны предложить тест на месте, если только он не в беспомощном состоянии.
          Основание направления указывают в протоколе.
        refs: [act:plenum-20:11, act:decree-1882:8]
      - &record-refusal
        title: Зафиксируйте отказ дважды
        text: В протоколе о направлении или в акте врача, а затем в протоколе о правонарушении.
        refs: [act:plenum-20:11]
      - *removal
      - *history
      - *detention

  refusal-other-category:
    type: result
    verdict: offence
    title: Отказ водителя без нужной категории
    partIds: [admin:12.26:1, admin:12.7:1]
    text: >-
      Права другой категории у водителя есть, поэтому нарушений два: отказ от медицинского освидетельствования
      и управление без права.
    refs: [act:plenum-20:13]
    steps:
      - *lawful-referral
      - *record-refusal
      - *removal
      - *two-reports
      - *history
      - *detention

  refusal-unlicensed:
    type: result
    verdict: offence
    title: Отказ водителя без права управления
    partIds: [admin:12.26:2]
    text: Эта часть охватывает и езду без прав, поэтому ст. 12.7 КоАП дополнительно не вменяют.
    refs: [act:plenum-20:13]
    steps:
      - *lawful-referral
      - *record-refusal
      - *removal
      - *history
      - *detention
      - *custody

  refusal-unlicensed-no-arrest:
    type: result
    verdict: offence
    title: Отказ без права управления, арест невозможен
    partIds: [admin:12.26:2]
    condition: cannotBeArrested
    text: Вместо ареста судья назначает штраф. Езду без прав по ст. 12.7 КоАП дополнительно не вменяют.
    refs: [admin:3.9:2, act:plenum-20:13]
    steps:
      - *lawful-referral
      - *record-refusal
      - *removal
      - *history
      - *detention

  crime-prior-penalty:
    type: result
    verdict: crime
    title: Опьянение или отказ после наказания
    partIds: [criminal:264.1:1]
    text: >-
      Водитель ещё считается наказанным за опьянение или отказ. Новый отказ от медицинского
      освидетельствования здесь приравнен к опьянению.
    refs: [criminal:264.1:1, criminal:264:note-2]
    steps:
      - title: Проверьте прежнее постановление
        text: Оно должно вступить в силу и не быть отменено, а год после его исполнения — не истечь.
        refs: [act:plenum-25:10(5)]
      - &criminal-evidence
        title: Закрепите доказательства
        text: >-
          Опьянение подтверждает акт освидетельствования, отказ — запись в протоколе о направлении или в акте
          врача.
        refs: [act:plenum-25:10(1), act:plenum-25:10.2]
      - *removal
      - &inquiry
        title: Передайте материалы дознанию
        text: >-
          Опьянение или отказ по КоАП дополнительно не квалифицируют. Езду без прав или после лишения
          оформляют отдельно.
        refs: [act:plenum-20:13]
      - &confiscation
        title: Установите собственника ТС
        text: >-
          Машину обвиняемого конфискуют по приговору, даже если она в общей собственности с супругом или
          другими людьми.
        refs: [act:plenum-25:30]

  crime-prior-conviction:
    type: result
    verdict: crime
    title: Опьянение или отказ при судимости
    partIds: [criminal:264.1:2]
    text: >-
      Водитель судим за пьяную езду или за ДТП в состоянии опьянения. Отказ от медицинского
      освидетельствования здесь приравнен к опьянению.
    refs: [criminal:264.1:2, criminal:264:note-2]
    steps:
      - title: Проверьте судимость
        text: >-
          На момент поездки она должна быть не снята и не погашена. Если есть ещё и административное
          наказание, применяют только эту, более тяжкую часть.
        refs: [act:plenum-25:10(6)]
      - *criminal-evidence
      - *removal
      - *inquiry
      - *confiscation

  handed-over:
    type: result
    verdict: offence
    title: Передача управления пьяному
    partIds: [admin:12.8:2]
    text: Отвечает тот, кто передал руль, даже если машина не его. Сам пьяный водитель отвечает отдельно.
    refs: [admin:12.8:2, act:plenum-20:12]
    steps:
      - title: Докажите саму передачу
        text: Нужны доказательства, что управление передал именно этот человек, и акт об опьянении водителя.
        refs: [act:plenum-20:12, act:plenum-20:11]
      - title: Составьте протокол
        text: Дело рассматривает судья.
        refs: [admin:23.1:1, act:order-264:103]

  drank-after-stop:
    type: result
    verdict: offence
    title: Употребление после ДТП или остановки
    partIds: [admin:12.27:3]
    text: >-
      Алкоголь, наркотики и психотропные вещества запрещены, пока водителя не освидетельствуют или не
      освободят от этого.
    refs: [clause:2.7, admin:12.27:3]
    steps:
      - title: Проведите освидетельствование
        text: >-
          Употребление доказывают актом. Отказ от медицинского освидетельствования квалифицируют по ст. 12.26
          КоАП.
        refs: [act:plenum-20:20, admin:12.8:note]
      - *report-with-result
      - *detention

  intoxicated-cyclist:
    type: result
    verdict: offence
    title: Пьяный велосипедист или возчик
    partIds: [admin:12.29:3]
    text: >-
      Ст. 12.8 КоАП к ним не применяют. Она действует для мопеда и любого другого ТС, на которое нужно право
      управления.
    refs: [admin:12.29:3, act:plenum-20:2]
    steps:
      - title: Составьте протокол
        text: Дело рассматривает руководитель подразделения, а не инспектор на месте.
        refs: [admin:23.3:2, act:order-264:103]

  admitted-by-employer:
    type: result
    verdict: offence
    title: Допуск пьяного водителя
    partIds: [admin:12.32:0]
    text: >-
      Отвечают организация и должностное лицо, ответственное за эксплуатацию ТС. Предприниматель отвечает как
      организация, сам водитель — отдельно.
    refs: [admin:12.32:0, admin:12.32:note]
    steps:
      - title: Составьте рапорт
        text: >-
          Опросите водителя и приложите копии документов. По рапорту решат, возбуждать ли дело против
          организации и должностного лица.
        refs: [act:order-264:56]
