id: insurance
order: 4
title: Полис ОСАГО
shortTitle: ОСАГО
icon: shield-car
topicId: topic:driver-documents
searchTerms:
  - проверка ОСАГО
  - нет полиса какая статья
  - не вписан или нет страховки
  - забыл полис что будет
  - электронный полис не показал
  - второй раз без страховки
  - страховка закончилась что делать
  - кому не нужно ОСАГО
start: contract
nodes:
  contract:
    type: choice
    question: Договор ОСАГО действует?
    hint: Это можно проверить запросом в информационную систему страхования.
    options:
      - label: Да
        next: policy-terms
      - label: Нет или закончился
        next: exemption

  policy-terms:
    type: choice
    question: Условия полиса соблюдены?
    options:
      - label: Да
        next: policy-presentation
      - label: Водитель не вписан
        next: terms-last-day
      - label: Поездка вне периода использования
        next: terms-last-day

  policy-presentation:
    type: choice
    question: Водитель предъявил полис?
    options:
      - label: Да, бланк либо электронный полис на экране или в распечатке
        next: insured
      - label: Нет, полис электронный
        next: electronic-policy-not-shown
      - label: Нет, полис выдан на бланке
        next: paper-policy-not-carried

  terms-last-day:
    type: choice
    question: Это нарушение уже выявляли за последние 24 часа?
    hint: Срок идёт с момента первого выявления.
    options:
      - label: Нет
        next: terms-violated
      - label: Да
        next: already-detected

  exemption:
    type: choice
    question: Относится ли ТС к исключениям?
    options:
      - label: Нет, обычное ТС
        next: uninsured-last-day
      - label: Не подлежит регистрации или не для дорог общего пользования
        next: exempt
      - label: Не быстрее 20 км/ч или не на колёсах
        next: exempt
      - label: Прицеп гражданина к легковому автомобилю
        next: exempt
      - label: Иностранное, с международной страховкой
        next: exempt
      - label: Военное, кроме автобусов, легковых и хозяйственных
        next: exempt

  uninsured-last-day:
    type: choice
    question: Это нарушение уже выявляли за последние 24 часа?
    hint: Срок идёт с момента первого выявления.
    options:
      - label: Нет
        next: uninsured-repeat
      - label: Да
        next: already-detected

  uninsured-repeat:
    type: choice
    question: Водитель уже наказан за отсутствие ОСАГО?
    hint: Наказание учитывают со вступления постановления в силу и ещё год после его исполнения.
    options:
      - label: Нет или год уже прошёл
        next: uninsured
      - label: Да
        next: uninsured-again

  insured:
    type: result
    verdict: noOffence
    title: С полисом всё в порядке
    text: Электронный полис можно показать на экране или в распечатке, обычный — на бланке.
    refs: [act:law-40:32, clause:2.1.1(1)]
    steps:
      - &release
        title: Разрешите ехать дальше
        text: Если других нарушений нет, верните документы.
        refs: [act:order-264:87]

  electronic-policy-not-shown:
    type: result
    verdict: noOffence
    title: Электронный полис не предъявлен — состава нет
    text: >-
      Правила требуют показать полис, но за непредъявление действующего электронного полиса не наказывают. Так
      решил Верховный Суд.
    refs: [act:plenum-20:5, act:ruling-3-2026-42]
    steps:
      - &check-contract
        title: Проверьте договор по базе
        text: Запросите сведения в информационной системе страхования.
        refs: [act:law-40:32]
      - *release

  paper-policy-not-carried:
    type: result
    verdict: offence
    title: Бумажного полиса нет при себе
    partIds: [admin:12.3:2]
    text: Ответственность застрахована, но выданного на бланке полиса у водителя с собой нет.
    refs: [admin:12.3:2, act:plenum-20:5]
    steps:
      - title: Убедитесь, что полис не электронный
        text: За непредъявленный электронный полис наказать нельзя.
        refs: [act:ruling-3-2026-42]
      - title: Укажите верный пункт Правил
        text: Обязанность предъявить полис установлена п. 2.1.1(1) ПДД, а не п. 2.1.1 ПДД.
        refs: [act:ruling-3-2026-42]
      - &decide
        title: Вынесите постановление на месте
        text: >-
          Копию вручите под расписку. Если водитель оспаривает нарушение или наказание, составьте ещё и
          протокол. Несовершеннолетнего, срочника и курсанта без контракта на месте не штрафуют: нужен
          протокол.
        refs: [admin:28.6:1, admin:28.6:2, act:order-264:103]

  terms-violated:
    type: result
    verdict: offence
    title: Нарушены условия полиса
    partIds: [admin:12.37:1]
    text: >-
      Договор есть, но водитель не входит в список допущенных либо едет вне указанного в полисе периода. Это
      не отсутствие страховки.
    refs: [admin:12.37:1, act:plenum-20:5]
    steps:
      - *check-contract
      - *decide

  exempt:
    type: result
    verdict: noOffence
    title: ОСАГО не требуется
    text: Владелец такого ТС страховать ответственность по ОСАГО не обязан.
    refs: [act:law-40:4]
    steps:
      - title: Если ТС иностранное
        text: 'Попросите документ о страховании по международной системе: водитель обязан его показать.'
        refs: [clause:2.2]

  already-detected:
    type: result
    verdict: procedure
    title: Второй раз за 24 часа не наказывают
    text: >-
      В течение 24 часов после первого выявления за то же нарушение к ответственности не привлекают. Законной
      поездка от этого не становится.
    refs: [admin:12.37:note]
    steps:
      - title: Сверьте время
        text: Проверьте по базе, когда нарушение выявили впервые. Если 24 часа прошли, измените ответ.
        refs: [admin:12.37:note, act:order-264:85]

  uninsured:
    type: result
    verdict: offence
    title: Нет договора ОСАГО
    partIds: [admin:12.37:2]
    text: >-
      Отвечает владелец, который не застраховал ответственность, и водитель, который знал, что страховки нет.
    refs: [admin:12.37:2, act:plenum-20:5]
    steps:
      - *check-contract
      - *decide
      - &no-detention
        title: Не отстраняйте и не задерживайте ТС
        text: Ездить без страховки запрещено, но основанием для этих мер её отсутствие не служит.
        refs: [admin:27.12:1, admin:27.13:1, act:law-40:32]

  uninsured-again:
    type: result
    verdict: offence
    title: Повторно без договора ОСАГО
    partIds: [admin:12.37:3]
    text: >-
      Водитель ещё считается наказанным за отсутствие страховки. Наказание за невписанного водителя или
      забытый полис повтора не создаёт.
    refs: [admin:12.37:3, admin:4.6:1]
    steps:
      - title: Подтвердите повторность
        text: >-
          Проверьте, что прежнее постановление вступило в силу и год после его исполнения не истёк. Если штраф
          уплачен до вступления в силу, год идёт со дня уплаты.
        refs: [admin:4.6, act:plenum-20:22]
      - *decide
      - *no-detention
