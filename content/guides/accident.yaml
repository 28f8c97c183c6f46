id: accident
order: 5
title: Дорожно-транспортное происшествие
shortTitle: ДТП
icon: car-multiple
topicId: topic:accident-actions
searchTerms:
  - европротокол или ГАИ
  - можно ли оформить европротокол
  - вызывать ли полицию на ДТП
  - какой лимит по европротоколу
  - ДТП с пострадавшими какая статья
  - приехал на аварию что делать
  - уехал с ДТП какая статья
  - квалификация ДТП
start: situation
nodes:
  situation:
    type: choice
    question: Что произошло?
    options:
      - label: Повреждено только имущество
        next: two-vehicles
      - label: Есть раненые или погибшие
        next: violator
      - label: Водитель уехал или не выполнил обязанности
        next: driver-conduct

  two-vehicles:
    type: choice
    question: Столкнулись ровно два ТС и повреждены только они?
    hint: ТС с прицепом считается за одно.
    options:
      - label: Да
        next: both-insured
      - label: Нет
        next: police-required

  both-insured:
    type: choice
    question: У обоих есть ОСАГО?
    hint: Для иностранного ТС подходит и международная страховка.
    options:
      - label: Да
        next: dispute
      - label: Нет
        next: police-required

  dispute:
    type: choice
    question: Водители спорят об обстоятельствах или повреждениях?
    options:
      - label: Нет
        next: agreed-recording
      - label: Да, но извещение подпишут оба
        next: disputed-recording
      - label: Один отказывается подписать извещение
        next: police-required

  agreed-recording:
    type: choice
    question: Данные о ДТП передадут страховщикам электронно?
    hint: Через предназначенное для этого приложение с фотосъёмкой или устройство ГЛОНАСС.
    options:
      - label: Да
        next: notice-agreed-recorded
      - label: Нет
        next: notice-agreed

  disputed-recording:
    type: choice
    question: Данные о ДТП передадут страховщикам электронно?
    hint: Через предназначенное для этого приложение с фотосъёмкой или устройство ГЛОНАСС.
    options:
      - label: Да
        next: notice-disputed-recorded
      - label: Нет
        next: police-required

  violator:
    type: choice
    question: Чьё нарушение привело к ДТП?
    options:
      - label: Пока не установлено
        next: casualty-scene
      - label: Водителя
        next: harm
      - label: Пешехода, пассажира или велосипедиста
        next: other-participant-harm

  harm:
    type: choice
    question: Каковы последствия для людей?
    hint: Выбирайте самое тяжкое. Травмы самого нарушителя не учитывают.
    options:
      - label: Тяжесть вреда ещё не определена
        next: casualty-scene
      - label: Пострадал только сам нарушитель
        next: only-violator-injured
      - label: Лёгкий вред здоровью
        next: minor-harm
      - label: Вред средней тяжести
        next: moderate-harm
      - label: Тяжкий вред
        next: grave-harm-circumstances
      - label: Погиб один человек
        next: one-death-circumstances
      - label: Погибли двое или больше
        next: several-deaths-circumstances

  grave-harm-circumstances:
    type: choice
    question: Водитель был пьян, скрылся или ехал без прав?
    hint: >-
      Отказ от медицинского освидетельствования приравнен к опьянению, лишение — к отсутствию прав. Забытое
      дома удостоверение не в счёт.
    options:
      - label: Нет
        next: grave-harm
      - label: Да, хотя бы одно
        next: grave-harm-aggravated

  one-death-circumstances:
    type: choice
    question: Водитель был пьян, скрылся или ехал без прав?
    hint: >-
      Отказ от медицинского освидетельствования приравнен к опьянению, лишение — к отсутствию прав. Забытое
      дома удостоверение не в счёт.
    options:
      - label: Нет
        next: one-death
      - label: Да, хотя бы одно
        next: one-death-aggravated

  several-deaths-circumstances:
    type: choice
    question: Водитель был пьян, скрылся или ехал без прав?
    hint: >-
      Отказ от медицинского освидетельствования приравнен к опьянению, лишение — к отсутствию прав. Забытое
      дома удостоверение не в счёт.
    options:
      - label: Нет
        next: several-deaths
      - label: Да, хотя бы одно
        next: several-deaths-aggravated

  other-participant-harm:
    type: choice
    question: Какой вред он причинил другим людям?
    options:
      - label: Тяжесть вреда ещё не определена
        next: casualty-scene
      - label: Пострадал только он сам
        next: other-participant-only-injured
      - label: Лёгкий или средней тяжести
        next: other-participant-offence
      - label: Тяжкий вред или смерть
        next: other-participant-crime

  driver-conduct:
    type: choice
    question: Что сделал водитель?
    options:
      - label: Скрылся с места ДТП
        next: left-scene-harm
      - label: Уехал после европротокола или по указанию полиции
        next: left-lawfully
      - label: Экстренно отвёз пострадавшего и вернулся
        next: left-lawfully
      - label: Не выставил знак, не освободил дорогу и подобное
        next: duties-ignored
      - label: Выпил после ДТП
        next: drank-after-accident

  left-scene-harm:
    type: choice
    question: По его вине есть погибшие или тяжкий вред здоровью?
    options:
      - label: Нет
        next: left-scene
      - label: Тяжкий вред
        next: grave-harm-aggravated
      - label: Погиб один человек
        next: one-death-aggravated
      - label: Погибли двое или больше
        next: several-deaths-aggravated

  notice-agreed:
    type: result
    verdict: procedure
    title: 'Европротокол: выплата до 100 000 ₽'
    text: >-
      Полиция не нужна. Без электронной фиксации страховщик заплатит не больше этой суммы. Если ущерб может
      быть выше, передайте данные электронно или обратитесь в полицию.
    refs: [act:law-40:11.1, act:order-264:98]
    steps:
      - &clear-road
        title: Снимите обстановку и освободите дорогу
        text: >-
          Сначала водители фиксируют положение машин, следы и повреждения, затем убирают ТС, если те мешают
          проезду.
        refs: [clause:2.6.1]
      - &fill-notice
        title: Заполните извещение
        text: >-
          На бумаге — в двух экземплярах, либо электронно. Отметьте в нём, есть ли разногласия и в чём они.
        refs: [act:law-40:11.1]
      - &send-notice
        title: Отправьте извещение за 5 рабочих дней
        text: >-
          Каждый водитель — своему страховщику. Без письменного согласия страховщиков ТС не ремонтируют 15
          календарных дней, не считая нерабочих праздничных.
        refs: [act:law-40:11.1]

  notice-agreed-recorded:
    type: result
    verdict: procedure
    title: 'Европротокол: выплата до 400 000 ₽'
    text: >-
      Полиция не нужна. Спора нет и данные переданы электронно, поэтому доступна вся страховая сумма за вред
      имуществу.
    refs: [act:law-40:11.1, act:law-40:7]
    steps:
      - &send-data
        title: Передайте данные о ДТП
        text: Зафиксируйте их на месте через приложение с фотосъёмкой или устройство ГЛОНАСС.
        refs: [act:law-40:11.1]
      - *clear-road
      - *fill-notice
      - *send-notice

  notice-disputed-recorded:
    type: result
    verdict: procedure
    title: 'Европротокол: выплата до 200 000 ₽'
    text: >-
      При разногласиях без полиции можно обойтись только с электронной фиксацией. Сверх этой суммы страховщик
      не заплатит.
    refs: [act:law-40:11.1]
    steps:
      - *send-data
      - *clear-road
      - *fill-notice
      - *send-notice

  police-required:
    type: result
    verdict: procedure
    title: Европротокол невозможен, оформляет полиция
    text: >-
      Водители снимают обстановку и убирают ТС, если те мешают проезду. Затем записывают очевидцев, сообщают о
      ДТП в полицию и получают указание, где его оформят. Уезжать до этого нельзя.
    refs: [clause:2.6.1, act:law-40:11.1]
    steps:
      - &secure-scene
        title: Оградите место
        text: >-
          Поставьте конусы и патрульный автомобиль с маячками, проверьте документы участников, найдите
          очевидцев.
        refs: [act:order-264:91]
      - title: Соберите материалы
        text: Осмотрите ТС, составьте схему, снимите обстановку, опросите участников и свидетелей.
        refs: [act:order-264:96]
      - title: Примите решение
        text: >-
          Есть состав — постановление или протокол. За нарушение нет ответственности — определение об отказе в
          возбуждении дела. Состав неясен — административное расследование.
        refs: [act:order-264:97]

  casualty-scene:
    type: result
    verdict: procedure
    title: Сначала помощь, затем оформление
    text: Европротокол невозможен. Статья зависит от того, кто нарушил Правила и насколько тяжёл вред.
    refs: [clause:2.6, act:order-264:93]
    steps:
      - &first-aid
        title: Помогите пострадавшим
        text: >-
          Вызовите скорую, при необходимости спасателей, и до их приезда оказывайте первую помощь. Данные
          пострадавших сообщите дежурному.
        refs: [act:order-264:93]
      - *secure-scene
      - title: Если есть признаки преступления
        text: >-
          При гибели или признаках тяжкого вреда сохраните следы и дождитесь следственно-оперативной группы.
        refs: [act:order-264:93, act:order-264:91]
      - title: Если вред похож на лёгкий или средний
        text: >-
          Возбудите дело с административным расследованием, освидетельствуйте водителей, составьте протокол
          осмотра и схему.
        refs: [act:order-264:93, act:order-264:94]

  only-violator-injured:
    type: result
    verdict: procedure
    title: За вред самому себе не наказывают
    text: >-
      Водитель не может быть сразу и нарушителем, и потерпевшим, поэтому ст. 12.24 КоАП не применяют. За само
      нарушение Правил он отвечает как обычно.
    refs: [act:plenum-20:19]
    steps:
      - *first-aid
      - *secure-scene

  minor-harm:
    type: result
    verdict: offence
    title: ДТП с лёгким вредом здоровью
    partIds: [admin:12.24:1]
    text: >-
      Это кратковременное расстройство здоровья или незначительная стойкая потеря трудоспособности. Дело
      рассматривает судья.
    refs: [admin:12.24:note-1, admin:23.1:1]
    steps:
      - *first-aid
      - &investigation
        title: Начните административное расследование
        text: >-
          Вынесите определение, составьте протокол осмотра со схемой при понятых или под видео, опросите
          участников и свидетелей.
        refs: [act:order-264:93, act:order-264:94]
      - &test-drivers
        title: Освидетельствуйте водителей
        text: После возбуждения такого дела признаки опьянения для этого не нужны.
        refs: [admin:27.12:1.1, act:order-264:93]
      - &underlying-offence
        title: Приложите дело о самом нарушении Правил
        text: >-
          Если возбуждено и дело, например, о проезде на красный, его материалы передают тому же судье (ч. 1.7
          ст. 28.8 КоАП). Наказав за вред здоровью, судья прекратит второе дело (ч. 1 ст. 29.9 КоАП).
          Разъяснение Пленума, которое допускало обе статьи сразу, дано до этих норм.
        refs: [act:plenum-20:19, admin:4.1:5]

  moderate-harm:
    type: result
    verdict: offence
    title: ДТП с вредом средней тяжести
    partIds: [admin:12.24:2]
    text: >-
      Это длительное, но не опасное для жизни расстройство здоровья или значительная стойкая потеря
      трудоспособности меньше чем на треть. Если другим причинён лёгкий вред, составляют один протокол по
      обеим частям.
    refs: [admin:12.24:note-2, act:plenum-20:19]
    steps:
      - *first-aid
      - *investigation
      - *test-drivers
      - *underlying-offence

  grave-harm:
    type: result
    verdict: crime
    title: ДТП с тяжким вредом здоровью
    partIds: [criminal:264:1]
    text: >-
      Состав есть, если вред стал следствием нарушения Правил этим водителем. Число тяжело пострадавших часть
      не меняет.
    refs: [act:plenum-25:5, act:plenum-25:9]
    steps:
      - *first-aid
      - &preserve-evidence
        title: Оградите место и сохраните следы
        text: Обеспечьте присутствие участников, запишите очевидцев, сберегите видеорегистраторы и их записи.
        refs: [act:order-264:91]
      - &investigators
        title: Доложите следственно-оперативной группе
        text: Передайте её руководителю сведения и документы участников и действуйте по его указаниям.
        refs: [act:order-264:93]

  grave-harm-aggravated:
    type: result
    verdict: crime
    title: Тяжкий вред при отягчающем признаке
    partIds: [criminal:264:2]
    text: >-
      Нарушение Правил повлекло тяжкий вред, а водитель был пьян, умышленно скрылся либо не имел права
      управления или был его лишён.
    refs: [criminal:264:2, act:plenum-25:10(3)]
    steps:
      - *first-aid
      - *preserve-evidence
      - &prove-intoxication
        title: Закрепите опьянение или отказ
        text: >-
          Опьянение доказывают освидетельствованием или экспертизой. Отказ фиксируют в протоколе о направлении
          или в акте врача.
        refs: [act:plenum-25:10(1), act:plenum-25:10.2]
      - &concurrent-crimes
        title: Проверьте прошлые наказания и судимость
        text: >-
          Если в поездке есть и состав ст. 264.1, 264.2 или 264.3 УК, преступления вменяют по совокупности.
        refs: [act:plenum-25:10(9)]
      - *investigators

  one-death:
    type: result
    verdict: crime
    title: ДТП с погибшим
    partIds: [criminal:264:3]
    text: >-
      Состав есть, если смерть стала следствием нарушения Правил этим водителем. При нескольких пострадавших
      часть выбирают по самому тяжкому последствию.
    refs: [act:plenum-25:5, act:plenum-25:9]
    steps:
      - *first-aid
      - *preserve-evidence
      - *investigators

  one-death-aggravated:
    type: result
    verdict: crime
    title: ДТП с погибшим при отягчающем признаке
    partIds: [criminal:264:4]
    text: >-
      Нарушение Правил повлекло смерть человека, а водитель был пьян, умышленно скрылся либо не имел права
      управления или был его лишён.
    refs: [criminal:264:4, act:plenum-25:10(3)]
    steps:
      - *first-aid
      - *preserve-evidence
      - *prove-intoxication
      - *concurrent-crimes
      - *investigators

  several-deaths:
    type: result
    verdict: crime
    title: ДТП с двумя и более погибшими
    partIds: [criminal:264:5]
    text: Состав есть, если гибель людей стала следствием нарушения Правил этим водителем.
    refs: [criminal:264:5, act:plenum-25:5]
    steps:
      - *first-aid
      - *preserve-evidence
      - *investigators

  several-deaths-aggravated:
    type: result
    verdict: crime
    title: Двое и более погибших при отягчающем признаке
    partIds: [criminal:264:6]
    text: >-
      Нарушение Правил повлекло гибель людей, а водитель был пьян, умышленно скрылся либо не имел права
      управления или был его лишён.
    refs: [criminal:264:6, act:plenum-25:10(3)]
    steps:
      - *first-aid
      - *preserve-evidence
      - *prove-intoxication
      - *concurrent-crimes
      - *investigators

  other-participant-only-injured:
    type: result
    verdict: procedure
    title: Остаётся само нарушение Правил
    text: >-
      Пешеход и пассажир отвечают по ч. 1 ст. 12.29 КоАП, велосипедист — по ч. 2 ст. 12.29 КоАП, а пьяный
      велосипедист — по ч. 3 ст. 12.29 КоАП. Если нарушение создало помехи транспорту, применяют ч. 1 ст.
      12.30 КоАП.
    refs: [act:plenum-20:20, admin:12.29, admin:12.30:1]
    steps:
      - *first-aid
      - *secure-scene

  other-participant-offence:
    type: result
    verdict: offence
    title: Вред здоровью по вине другого участника
    partIds: [admin:12.30:2]
    text: За лёгкий и средний вред пешеход, пассажир или велосипедист отвечает не по той статье, что водитель.
    refs: [act:plenum-20:19, act:plenum-20:20]
    steps:
      - *first-aid
      - *investigation

  other-participant-crime:
    type: result
    verdict: procedure
    title: Признаки преступления по ст. 268 УК
    text: >-
      Если тяжкий вред или смерть причинил не водитель механического ТС, применяют эту статью, а не ст. 264
      УК.
    refs: [act:plenum-25:2, act:order-264:93]
    steps:
      - *first-aid
      - *preserve-evidence
      - *investigators

  left-scene:
    type: result
    verdict: offence
    title: Оставление места ДТП
    partIds: [admin:12.27:2]
    text: >-
      Нужен умысел: водитель знал о ДТП и уехал. Состав есть и во дворе, и при повреждении припаркованной
      машины, и без контакта, если ДТП вызвало его нарушение.
    refs: [act:plenum-20:20, act:ruling-1-2026-41]
    steps:
      - title: Передайте приметы дежурному
        text: Сообщите марку, цвет, номер ТС, направление движения и приметы водителя.
        refs: [act:order-264:91]
      - title: Соберите доказательства умысла
        text: Важны характер удара, повреждения, погода, габариты ТС и показания свидетелей.
        refs: [act:plenum-20:20]
      - title: Если есть пострадавшие
        text: >-
          За лёгкий или средний вред виновный отвечает ещё и по ст. 12.24 КоАП. Заведомо оставить без помощи
          человека в опасном состоянии — преступление по ст. 125 УК.
        refs: [admin:12.24, act:plenum-25:19]
      - title: Составьте протокол для судьи
        text: Дело рассмотрят только с участием водителя.
        refs: [admin:23.1:1, admin:25.1:3]

  left-lawfully:
    type: result
    verdict: noOffence
    title: Это не оставление места ДТП
    text: >-
      Правила разрешают уехать после оформления без полиции, к названному полицией месту оформления, а также
      чтобы экстренно отвезти пострадавшего, если нет попутной машины.
    refs: [clause:2.6, clause:2.6.1]
    steps:
      - title: Проверьте условия
        text: Отъезд до заполнения извещения и невозвращение из больницы считаются оставлением места ДТП.
        refs: [act:plenum-20:20]

  duties-ignored:
    type: result
    verdict: offence
    title: Не выполнены обязанности при ДТП
    partIds: [admin:12.27:1]
    text: >-
      Водитель остался на месте, но, например, не включил аварийную сигнализацию, не выставил знак, передвинул
      предметы или не вызвал скорую.
    refs: [admin:12.27:1, act:plenum-20:20]
    steps:
      - title: Назовите нарушенную обязанность
        text: Укажите пункт Правил и что именно водитель не сделал.
        refs: [clause:2.5, clause:2.6, clause:2.6.1]
      - title: Составьте протокол
        text: Дело рассматривает руководитель подразделения, а не инспектор на месте.
        refs: [admin:23.3:2, act:order-264:103]

  drank-after-accident:
    type: result
    verdict: offence
    title: Употребление после ДТП
    partIds: [admin:12.27:3]
    text: >-
      Алкоголь, наркотики и психотропные вещества запрещены, пока водителя не освидетельствуют или не
      освободят от этого. Если он ещё и скрылся, нарушений два.
    refs: [clause:2.7, act:plenum-20:20]
    steps:
      - title: Проведите освидетельствование
        text: >-
          Употребление доказывают актом. Отказ от медицинского освидетельствования квалифицируют по ст. 12.26
          КоАП.
        refs: [act:plenum-20:20, admin:12.8:note]
      - title: Задержите ТС и составьте протокол
        text: Дело рассматривает судья.
        refs: [admin:27.13:1, admin:23.1:1]
