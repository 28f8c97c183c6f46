id: child
order: 6
title: Ребёнок в машине
shortTitle: Ребёнок
icon: car-child-seat
topicId: topic:child-transport
searchTerms:
  - нужно ли кресло ребёнку
  - проверить перевозку ребёнка
  - можно ли ребёнку впереди
  - ребёнок пристёгнут ремнём
  - ребёнок в адаптере
  - ребёнок на мотоцикле
  - остановил автобус с детьми
  - ребёнок один в машине
start: vehicle
nodes:
  vehicle:
    type: choice
    question: Где находится ребёнок?
    options:
      - label: В легковом автомобиле или кабине грузовика
        next: age
      - label: В машине, где ремни не предусмотрены конструкцией
        next: no-belts-by-design
      - label: На заднем сиденье мотоцикла
        next: motorcycle-age
      - label: В автобусе
        next: organized-group
      - label: Без взрослых в машине на стоянке
        next: unattended-age

  age:
    type: choice
    question: Сколько ребёнку полных лет?
    options:
      - label: Младше 7
        next: restraint
      - label: От 7 до 11 включительно
        next: seat
      - label: 12 и старше
        next: teenager-belt

  seat:
    type: choice
    question: Где он сидит?
    options:
      - label: Впереди в легковом автомобиле
        next: restraint
      - label: Сзади в легковом автомобиле
        next: belt-or-restraint
      - label: В кабине грузовика
        next: belt-or-restraint

  restraint:
    type: choice
    question: Как закреплён ребёнок?
    options:
      - label: В удерживающем устройстве по весу и росту
        next: restrained
      - label: Устройство не подходит или стоит не по инструкции
        next: restraint-misused
      - label: Адаптером, лямкой или накладкой на ремень
        next: restraint-missing
      - label: Только ремнём, на руках или никак
        next: restraint-missing

  belt-or-restraint:
    type: choice
    question: Как закреплён ребёнок?
    hint: Адаптер устройством не считается. Смотрите, пристёгнут ли ребёнок самим ремнём.
    options:
      - label: В удерживающем устройстве по весу и росту
        next: restrained
      - label: Ремнём безопасности
        next: belt-allowed
      - label: Устройство не подходит или стоит не по инструкции
        next: restraint-misused
      - label: Никак
        next: unrestrained

  teenager-belt:
    type: choice
    question: Он пристёгнут ремнём?
    options:
      - label: Да
        next: teenager-belted
      - label: Нет
        next: passenger-unprotected

  motorcycle-age:
    type: choice
    question: Сколько ребёнку полных лет?
    options:
      - label: Младше 12
        next: motorcycle-underage
      - label: 12 и старше
        next: motorcycle-helmet

  motorcycle-helmet:
    type: choice
    question: Он в застёгнутом мотошлеме?
    options:
      - label: Да
        next: motorcycle-allowed
      - label: Нет
        next: passenger-unprotected

  organized-group:
    type: choice
    question: Это организованная перевозка?
    hint: Детей 8 или больше, они едут без родителей и других законных представителей, автобус не маршрутный.
    options:
      - label: Да
        next: group-violation
      - label: Нет
        next: not-organized

  group-violation:
    type: choice
    question: Что нарушено?
    hint: Если нарушений несколько, проверьте каждое отдельно.
    options:
      - label: Автобус без ремней или без включённого маячка
        next: group-bus-or-documents
      - label: 'Водитель не подходит: стаж, инструктаж, наказания'
        next: group-bus-or-documents
      - label: Нет договора фрахтования, маршрута или списка
        next: group-bus-or-documents
      - label: Правила поездки с 23 до 6 часов
        next: group-night
      - label: Нет знаков «Перевозка детей» или людей больше, чем сидений
        next: group-marks-or-seats
      - label: 'Иное: уведомление, сопровождающие, медработник, возраст, дети не пристёгнуты'
        next: group-other
      - label: Ничего
        next: group-compliant

  unattended-age:
    type: choice
    question: Сколько ребёнку полных лет?
    options:
      - label: Младше 7
        next: unattended-city
      - label: 7 и старше
        next: unattended-allowed

  unattended-city:
    type: choice
    question: Это Москва или Санкт-Петербург?
    options:
      - label: Нет
        next: unattended
      - label: Да
        next: unattended-federal-city

  restrained:
    type: result
    verdict: noOffence
    title: Ребёнка везут по правилам
    text: >-
      В устройстве, которое подходит по весу и росту и установлено по инструкции, ребёнка можно везти и сзади,
      и впереди.
    refs: [clause:22.9]
    steps:
      - &release
        title: Разрешите ехать дальше
        text: Если других нарушений нет, верните документы.
        refs: [act:order-264:87]

  belt-allowed:
    type: result
    verdict: noOffence
    title: Ремня достаточно
    text: >-
      С 7 до 11 лет включительно на заднем сиденье и в кабине грузовика можно ехать с обычным ремнём, без
      кресла.
    refs: [clause:22.9]
    steps:
      - *release

  teenager-belted:
    type: result
    verdict: noOffence
    title: С 12 лет кресло не требуется
    text: 'Ребёнок едет как взрослый пассажир: на любом сиденье, пристёгнутым.'
    refs: [clause:22.9, clause:2.1.2]
    steps:
      - *release

  no-belts-by-design:
    type: result
    verdict: noOffence
    title: Требование о кресле не действует
    text: Оно относится только к машинам, в конструкции которых есть ремни безопасности.
    refs: [clause:22.9]
    steps:
      - title: Убедитесь, что ремни не сняты
        text: >-
          Если изготовитель их предусмотрел, требование действует, а езда без ремней — ещё и неисправность.
        refs: [clause:22.9, fault:7.1]

  restraint-missing:
    type: result
    verdict: offence
    title: Нет удерживающего устройства
    partIds: [admin:12.23:3]
    text: >-
      Оно обязательно до 7 лет на любом месте, а до 11 лет включительно — впереди в легковом автомобиле.
      Адаптеры, лямки и накладки на ремень его не заменяют.
    refs: [clause:22.9, clause:1.2:детская удерживающая система (устройство)]
    steps:
      - &record-facts
        title: Зафиксируйте обстоятельства
        text: Запишите возраст ребёнка, его место и как он был закреплён.
        refs: [clause:22.9, act:order-264:102]
      - &decide
        title: Вынесите постановление на месте
        text: >-
          Копию вручите под расписку. Если водитель оспаривает нарушение или наказание, составьте ещё и
          протокол. Несовершеннолетнего, срочника и курсанта без контракта на месте не штрафуют: нужен
          протокол.
        refs: [admin:28.6:1, admin:28.6:2, act:order-264:103]
      - &carrier
        title: Если это такси или служебная машина
        text: >-
          Самозанятый таксист отвечает как должностное лицо, предприниматель — как организация. О нарушении со
          стороны перевозчика составьте рапорт.
        refs: [admin:12.23:note-1, admin:12.23:note-2, act:order-264:56]

  restraint-misused:
    type: result
    verdict: offence
    title: Устройство использовано неправильно
    partIds: [admin:12.23:3]
    text: >-
      Оно должно подходить ребёнку по весу и росту. Ставить его и усаживать ребёнка нужно по инструкции
      изготовителя.
    refs: [clause:22.9]
    steps:
      - *record-facts
      - *decide
      - *carrier

  unrestrained:
    type: result
    verdict: offence
    title: Ребёнок 7–11 лет не пристёгнут
    partIds: [admin:12.23:3]
    text: >-
      В этом возрасте нужен хотя бы ремень. Это нарушение правил перевозки детей, а не общего правила о
      ремнях.
    refs: [clause:22.9, admin:12.23:3]
    steps:
      - *record-facts
      - *decide
      - *carrier

  passenger-unprotected:
    type: result
    verdict: offence
    title: Пассажир без ремня или шлема
    partIds: [admin:12.6:0]
    text: >-
      С 12 лет особые правила перевозки детей не действуют. Водитель отвечает так же, как за взрослого
      пассажира.
    refs: [clause:2.1.2, clause:22.9]
    steps:
      - *decide

  motorcycle-underage:
    type: result
    verdict: offence
    title: Ребёнок младше 12 лет на мотоцикле
    partIds: [admin:12.23:3]
    text: На заднем сиденье мотоцикла его нельзя везти даже в шлеме.
    refs: [clause:22.9]
    steps:
      - *record-facts
      - *decide

  motorcycle-allowed:
    type: result
    verdict: noOffence
    title: С 12 лет на мотоцикле можно
    text: Пассажир достиг нужного возраста и едет в застёгнутом шлеме.
    refs: [clause:22.9, clause:2.1.2]
    steps:
      - title: Проверьте стаж водителя
        text: Возить пассажиров можно, имея категорию A или A1 не меньше 2 лет.
        refs: [clause:22.2(1), admin:12.23:1]

  not-organized:
    type: result
    verdict: procedure
    title: Действуют общие правила перевозки людей
    text: Требования к организованным группам на эту поездку не распространяются.
    refs: [clause:1.2:организованная перевозка группы детей]
    steps:
      - title: Проверьте ремни и число пассажиров
        text: >-
          Если ремни есть, все должны быть пристёгнуты. Везти больше людей, чем допускает характеристика
          автобуса, нельзя.
        refs: [clause:2.1.2, clause:22.8]

  group-bus-or-documents:
    type: result
    verdict: offence
    title: Не подходят автобус, водитель или документы
    partIds: [admin:12.23:4]
    text: >-
      Автобусу нужны ремни и включённый жёлтый или оранжевый маячок. Водителю — год стажа по категории D за
      последние 2 года, инструктаж и год без лишения и ареста за дорожные нарушения.
    refs: [act:decree-680:17, act:decree-680:18, act:decree-680:19, act:decree-680:23]
    steps:
      - title: Сверьте документы
        text: >-
          У водителя — документ о маршруте и, если автобус зафрахтован, договор или заказ-наряд. У
          ответственного — список детей и сопровождающих.
        refs: [act:decree-680:20, act:decree-680:15]
      - title: Потребуйте замену
        text: Неподходящий автобус или водителя должен заменить организатор либо фрахтовщик.
        refs: [act:decree-680:23]
      - *decide
      - &employer-report
        title: Составьте рапорт об организации
        text: >-
          Приложите копии документов. По рапорту решат, возбуждать ли дело против организации и должностного
          лица.
        refs: [act:order-264:56]

  group-marks-or-seats:
    type: result
    verdict: offence
    title: Нет знаков или сидений на всех
    partIds: [admin:12.23:3]
    text: >-
      Оба требования к перевозке группы детей установлены самими Правилами дорожного движения, поэтому часть
      другая, чем за нарушение правил организованной перевозки.
    refs: [clause:22.3, clause:22.6, admin:12.23:3, act:plenum-20:7]
    steps:
      - title: Проверьте знак «Ограничение скорости»
        text: Он нужен сзади слева. Его отсутствие — отдельное нарушение по ч. 1 ст. 12.5 КоАП.
        refs: [admission:8, fault:10.2, admin:12.5:1]
      - *decide
      - *employer-report

  group-night:
    type: result
    verdict: offence
    title: Нарушены правила ночной перевозки
    partIds: [admin:12.23:5]
    text: >-
      С 23 до 6 часов можно ехать только на вокзал, в аэропорт и обратно, завершать сбившуюся с графика
      поездку или везти детей по акту региона. После 23 часов — не дальше 100 км.
    refs: [act:decree-680:12]
    steps:
      - title: Проверьте исключение
        text: >-
          Для поездок с территорий военного, чрезвычайного положения или контртеррористической операции орган
          МВД может согласовать отступление.
        refs: [act:decree-680:12]
      - title: Оформите водителя
        text: 'Если встаёт вопрос о лишении прав, составьте протокол: дело передадут судье.'
        refs: [admin:23.1:2, act:order-264:103]
      - *employer-report

  group-other:
    type: result
    verdict: offence
    title: Иное нарушение правил перевозки группы
    partIds: [admin:12.23:6]
    text: >-
      По этой части отвечают только должностные лица, организации и предприниматели. Наказания для водителя в
      ней нет.
    refs: [admin:12.23:6, admin:12.23:note-1]
    steps:
      - title: Назовите нарушенное требование
        text: >-
          Например, не подано уведомление, нет обязательного медработника или ребёнка до 7 лет везут дольше 4
          часов.
        refs: [act:decree-680:4, act:decree-680:8, act:decree-680:11]
      - title: Если дети не пристёгнуты
        text: >-
          Следить за этим обязаны сопровождающие. Везти непристёгнутых нельзя и водителю: для него это ст.
          12.6 КоАП.
        refs: [act:decree-680:22, clause:2.1.2, admin:12.6:0]
      - *employer-report

  group-compliant:
    type: result
    verdict: noOffence
    title: Перевозка организована верно
    text: >-
      Напоследок проверьте, что дети сидят и пристёгнуты, маячок включён, а на автобусе есть знаки «Перевозка
      детей».
    refs: [act:decree-680:22, act:decree-680:18, clause:22.6]
    steps:
      - *release

  unattended:
    type: result
    verdict: offence
    title: Ребёнок младше 7 лет оставлен один
    partIds: [admin:12.19:1]
    text: На стоянке с ним должен быть совершеннолетний. Это нарушение правил стоянки, а не перевозки детей.
    refs: [clause:12.8, act:plenum-20:17]
    steps:
      - &confirm-parking
        title: Убедитесь, что это стоянка
        text: >-
          На остановку до 5 минут, а также на время посадки, высадки и погрузки запрет не распространяется.
        refs: [clause:12.8, clause:1.2:стоянка]
      - *decide

  unattended-federal-city:
    type: result
    verdict: offence
    title: Ребёнок оставлен один в Москве или Петербурге
    partIds: [admin:12.19:5]
    text: >-
      На стоянке с ребёнком младше 7 лет должен быть совершеннолетний. Для этих городов за нарушение правил
      стоянки есть отдельная часть.
    refs: [clause:12.8, admin:12.19:5]
    steps:
      - *confirm-parking
      - *decide

  unattended-allowed:
    type: result
    verdict: noOffence
    title: С 7 лет Правила этого не запрещают
    text: >-
      Запрет касается только детей младше 7 лет. Водитель при этом обязан исключить самопроизвольное движение
      машины и её использование без него.
    refs: [clause:12.8]
