code: admin
chapter: 12
number: '12.16'
title: Несоблюдение требований знаков или разметки
searchTerms: [нарушение знака, нарушение разметки, требования знаков, штраф за знак]
related: [admin:12.15, admin:12.19, admin:12.9, admin:27.13]
parts:
  - label: '1'
    title: Нарушение требований знаков или разметки
    summary: >-
      Водитель не выполнил требование дорожного знака или разметки. Случаи, за которые наказывают по ч. 2–8 или по
      другим статьям главы 12, сюда не входят.
    searchTerms:
      - проезд под знак
      - проехал под кирпич
      - заехал под кирпич
      - штраф за кирпич
      - пересёк сплошную
      - перестроился через сплошную
      - наезд на сплошную
      - не остановился у знака стоп
      - под знак движение запрещено
      - поворот направо под знак
      - наехал на островок
      - заехал на штриховку
      - нарушил движение по полосам
      - прямо с полосы для поворота
      - наезд на разметку
      - не заметил знак
      - въезд в пешеходную зону
      - сплошная в попутном направлении
      - штраф за сплошную
      - под кирпич
      - проезд под запрещающий знак
      - нарушил требование знака
      - проехал знак стоп
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: warning }
          - penalties:
              - { kind: fine, minRubles: 750, maxRubles: 750 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      - clause:1.3
      - sign:2.5
      - sign:2.6
      - sign:3.1
      - sign:3.2
      - sign:3.3
      - sign:3.5
      - sign:3.6
      - sign:3.7
      - sign:3.9
      - sign:3.13
      - sign:3.14
      - sign:3.15
      - sign:3.16
      - sign:3.17.1
      - sign:3.17.2
      - sign:3.17.3
      - sign:3.18.1
      - sign:3.26
      - sign:3.32
      - sign:3.33
      - sign:3.34
      - sign:4.1.1
      - sign:4.1.2
      - sign:4.1.3
      - sign:4.1.4
      - sign:4.1.5
      - sign:4.1.6
      - sign:4.2.1
      - sign:4.2.2
      - sign:4.3
      - sign:4.6
      - sign:4.8.1
      - sign:4.8.2
      - sign:4.8.3
      - sign:5.3
      - sign:5.15.1
      - sign:5.15.2
      - sign:5.15.3
      - sign:5.15.4
      - sign:5.15.7
      - sign:5.15.8
      - sign:5.33
      - sign:5.35
      - sign:5.37
      - marking:1.1
      - marking:1.2
      - marking:1.3
      - marking:1.9
      - marking:1.11
      - marking:1.12
      - marking:1.18
  - label: '2'
    title: Поворот налево или разворот вопреки знаку или разметке
    summary: Водитель повернул налево или развернулся там, где это не позволяют дорожные знаки или разметка.
    searchTerms:
      - разворот через сплошную
      - поворот налево через сплошную
      - разворот через двойную сплошную
      - поворот налево под знак
      - разворот под знак
      - повернул налево где запрещено
      - налево через две сплошные
      - свернул во двор через сплошную
      - развернулся под запрещающий знак
      - налево под знак только прямо
      - на заправку через сплошную
      - запрещённый левый поворот
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1500, maxRubles: 2250 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      - sign:3.18.2
      - sign:3.19
      - sign:4.1.1
      - sign:4.1.2
      - sign:4.1.4
      - sign:5.15.1
      - sign:5.15.2
      - sign:6.3.1
      - sign:6.3.2
      - marking:1.1
      - marking:1.3
      - marking:1.11
      - marking:1.18
  - label: '3'
    title: Встречное движение по односторонней дороге
    summary: Водитель ехал по дороге с односторонним движением навстречу установленному направлению.
    searchTerms:
      - односторонка
      - против одностороннего
      - встречка на односторонке
      - против шерсти
      - под кирпич на одностороннюю
      - против движения по односторонней
      - ехал навстречу потоку
      - лишение за кирпич
      - задним ходом под кирпич
      - выехал на одностороннюю не туда
      - одностороннее движение навстречу
      - встречка по односторонней
      - по односторонней в обратную сторону
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 7500, maxRubles: 7500 }
          - penalties:
              - { kind: deprivation, minMonths: 4, maxMonths: 6 }
    jurisdiction: both
    jurisdictionNote: Рассматривает полиция, но она может передать дело судье (ч. 2 ст. 23.1).
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: false
    enforces: [sign:3.1, sign:5.5, sign:5.7.1, sign:5.7.2]
    repeat: [admin:12.16:3.1]
  - label: '3.1'
    title: Повторное встречное движение по односторонней дороге
    summary: 'Водитель повторно совершил нарушение из ч. 3: ехал навстречу по дороге с односторонним движением.'
    searchTerms:
      - повторно по односторонке
      - второй раз против одностороннего
      - повторно против шерсти
      - повторная встречка на односторонней
      - год лишения за односторонку
      - опять под кирпич на одностороннюю
      - повтор одностороннее движение
      - снова навстречу по односторонней
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: deprivation, minMonths: 12, maxMonths: 12 }
          - condition: camera
            penalties:
              - { kind: fine, minRubles: 7500, maxRubles: 7500 }
    jurisdiction: both
    jurisdictionNote: При фиксации автоматической камерой рассматривает полиция, в остальных случаях — судья.
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: true
    enforces: [sign:3.1, sign:5.5, sign:5.7.1, sign:5.7.2]
  - label: '4'
    title: Остановка или стоянка под запрещающим знаком, разметкой
    summary: >-
      Водитель нарушил запрет остановки или стоянки, установленный знаком или разметкой. Случай из ч. 5 (Москва и
      Санкт-Петербург) сюда не входит.
    searchTerms:
      - парковка под знаком
      - остановка под знаком
      - стоянка под знаком
      - встал под знак остановка запрещена
      - припарковался под запрещающим знаком
      - парковка на жёлтой линии
      - стоял в зоне действия знака
      - эвакуировали из-под знака
      - парковка по чётным нечётным
      - бросил машину под знаком
      - встал у жёлтого бордюра
      - парковка где работает эвакуатор
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2250, maxRubles: 2250 }
    jurisdiction: police
    jurisdictionNote: >-
      В Севастополе и Московской области дело по соглашению может рассмотреть региональный орган (ст. 23.79).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    detention: true
    measuresNote: >-
      ТС задерживают, только если запрещающий знак стоит с табличкой 8.24 «Работает эвакуатор» (ч. 1 ст. 27.13).
    enforces:
      - sign:3.27
      - sign:3.28
      - sign:3.29
      - sign:3.30
      - sign:5.27
      - sign:8.24
      - marking:1.4
      - marking:1.10
      - marking:1.17.1
      - marking:1.17.2
  - label: '5'
    title: Остановка или стоянка под знаком в Москве и Петербурге
    summary: >-
      Нарушение из ч. 4 (остановка или стоянка вопреки знаку или разметке) совершено в Москве или Санкт-Петербурге.
    searchTerms:
      - парковка под знаком в Москве
      - остановка под знаком в Питере
      - стоянка под знаком СПб
      - под знаком в Санкт-Петербурге
      - штраф МАДИ
      - остановка запрещена Москва
      - жёлтая линия в Москве
      - эвакуация из-под знака Мск
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 4500, maxRubles: 4500 }
    jurisdiction: police
    jurisdictionNote: >-
      По соглашению дело может рассмотреть орган исполнительной власти Москвы или Санкт-Петербурга (ст. 23.79).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    detention: true
    measuresNote: >-
      ТС задерживают, только если запрещающий знак стоит с табличкой 8.24 «Работает эвакуатор» (ч. 1 ст. 27.13).
    enforces:
      - sign:3.27
      - sign:3.28
      - sign:3.29
      - sign:3.30
      - sign:5.27
      - sign:8.24
      - marking:1.4
      - marking:1.10
      - marking:1.17.1
      - marking:1.17.2
  - label: '6'
    title: Проезд грузовика под запрещающий знак
    summary: >-
      Водитель нарушил требование знака, который запрещает движение грузовых ТС. Случай из ч. 7 (Москва и
      Санкт-Петербург) сюда не входит.
    searchTerms:
      - грузовик под знак
      - фура под знак
      - грузовым запрещено
      - заехал на грузовике в город
      - большегруз под запрещающий знак
      - грузовик в запретной зоне
      - самосвал под знак
      - фура в центре города
      - проезд грузового под запрет
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [sign:3.4]
    repeat: [admin:12.16:8]
  - label: '7'
    title: Грузовик под запрещающий знак в Москве и Петербурге
    summary: >-
      Нарушение из ч. 6 (проезд под знак, запрещающий движение грузовых ТС) совершено в Москве или Санкт-Петербурге.
    searchTerms:
      - грузовик без пропуска в Москве
      - фура на МКАД без пропуска
      - грузовой каркас
      - пропуск на МКАД
      - грузовик под знак в Питере
      - грузовик в ТТК
      - фура под знак СПб
      - въезд грузовика в Москву
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 7500, maxRubles: 7500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [sign:3.4]
    repeat: [admin:12.16:8]
  - label: '8'
    title: Повторный проезд грузовика под запрещающий знак
    summary: 'Повторно совершено нарушение из ч. 6 или 7: проезд под знак, запрещающий движение грузовых ТС.'
    searchTerms:
      - повторно грузовик под знак
      - фура второй раз под знак
      - повторно без грузового пропуска
      - повторно грузовой каркас
      - опять фура под запрет
      - повторный въезд грузовика
      - повтор грузовым запрещено
      - большегруз снова под знак
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 10000, maxRubles: 10000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [sign:3.4]
