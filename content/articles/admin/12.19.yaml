code: admin
chapter: 12
number: '12.19'
title: Нарушение правил остановки или стоянки
searchTerms: [парковка, неправильная парковка, штраф за парковку, стоянка, остановка]
related: [admin:12.16, admin:12.28, admin:27.13]
parts:
  - label: '1'
    title: Нарушение правил остановки или стоянки
    summary: Нарушены правила остановки или стоянки ТС. Случаи из ч. 2–6, а также из ч. 1 ст. 12.10 сюда не входят.
    searchTerms:
      - неправильная парковка
      - парковка в неположенном месте
      - припарковался с нарушением
      - парковка на перекрёстке
      - ближе 5 метров к перекрёстку
      - остановка на мосту
      - парковка ёлочкой
      - парковка перпендикулярно бордюру
      - оставил ребёнка в машине
      - стоянка на левой стороне
      - парковка на островке
      - встал на велополосе
      - парковка против движения
      - открыл дверь создал помеху
      - нарушил правила парковки
      - парковка на мосту
      - стоянка в неположенном месте
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: warning }
          - penalties:
              - { kind: fine, minRubles: 500, maxRubles: 500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      - clause:12.1
      - clause:12.2
      - clause:12.3
      - clause:12.4
      - clause:12.5
      - clause:12.6
      - clause:12.7
      - clause:12.8
      - sign:6.4
      - sign:8.6.1
      - sign:8.6.2
      - sign:8.6.3
      - sign:8.6.4
      - sign:8.6.5
      - sign:8.6.6
      - sign:8.6.7
      - sign:8.6.8
      - sign:8.6.9
  - label: '2'
    title: Парковка на месте для инвалидов
    summary: Нарушены правила остановки или стоянки в месте, отведённом для транспорта инвалидов.
    searchTerms:
      - парковка на месте инвалида
      - место для инвалидов
      - встал на инвалидное место
      - занял место инвалида
      - инвалидная парковка
      - стоянка под знаком инвалиды
      - припарковался на инвалидке
      - эвакуация с места для инвалидов
      - нет в реестре инвалидов
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    detention: true
    enforces: [sign:6.4, sign:8.17, marking:1.24.3]
  - label: '3'
    title: Парковка на пешеходном переходе или тротуаре
    summary: |-
      Водитель:
      - остановился или стоял на пешеходном переходе либо ближе 5 м перед ним (кроме вынужденной остановки);
      - нарушил правила остановки или стоянки на тротуаре.
      Случай из ч. 6 (Москва и Санкт-Петербург) сюда не входит.
    searchTerms:
      - парковка на тротуаре
      - стоянка на тротуаре
      - парковка на зебре
      - встал на пешеходном переходе
      - остановка на переходе
      - парковка перед переходом
      - ближе 5 метров к переходу
      - бросил машину на тротуаре
      - колёсами на тротуаре
      - припарковался у зебры
      - стоянка на пешеходке
      - остановка на тротуаре
      - стоянка на пешеходном переходе
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    detention: true
    enforces:
      - clause:12.1
      - clause:12.2
      - clause:12.4
      - clause:12.5
      - sign:5.19.1
      - sign:5.19.2
      - marking:1.14.1
      - marking:1.14.2
      - marking:1.14.3
  - label: '3.1'
    title: Парковка на остановке маршрутных ТС или стоянке такси
    summary: |-
      Водитель остановился или стоял на остановке маршрутных ТС, на стоянке легковых такси либо ближе 15 м от них. Сюда не входят:
      - остановка для посадки или высадки пассажиров;
      - вынужденная остановка;
      - случаи из ч. 4 и 6.
    searchTerms:
      - парковка на остановке
      - встал на автобусной остановке
      - стоянка в кармане остановки
      - ближе 15 метров к остановке
      - парковка на стоянке такси
      - занял место такси
      - ждал на остановке
      - припарковался возле остановки
      - стоянка на остановке общественного транспорта
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    detention: true
    enforces: [clause:12.4, clause:12.5, sign:5.16, sign:5.17, sign:5.18]
  - label: '3.2'
    title: Парковка на трамвайных путях или вторым рядом
    summary: >-
      Водитель остановился или стоял на трамвайных путях либо дальше первого ряда от края проезжей части. Вынужденная
      остановка и случаи из ч. 4 и 6 сюда не входят.
    searchTerms:
      - парковка вторым рядом
      - встал во втором ряду
      - остановка вторым рядом на аварийке
      - парковка на трамвайных путях
      - встал на рельсах
      - двойная парковка
      - стоянка в два ряда
      - бросил машину на трамвайных рельсах
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1500, maxRubles: 1500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    detention: true
    enforces: [clause:12.2, clause:12.4, clause:12.5]
  - label: '4'
    title: Парковка с помехой движению или в тоннеле
    summary: >-
      Водитель нарушил правила остановки или стоянки на проезжей части и этим создал препятствие другим ТС, либо
      остановился или стоял в тоннеле. Случай из ч. 6 (Москва и Санкт-Петербург) сюда не входит.
    searchTerms:
      - перегородил проезд
      - перекрыл выезд
      - запер машину
      - заблокировал выезд со двора
      - машина мешает проезду
      - остановка в тоннеле
      - стоянка в туннеле
      - бросил машину посреди дороги
      - припарковался и создал затор
      - подпёр чужую машину
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2000, maxRubles: 2000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    detention: true
    enforces: [clause:12.4, clause:12.5]
  - label: '5'
    title: Нарушение правил парковки в Москве и Петербурге
    summary: Нарушение правил остановки или стоянки из ч. 1 совершено в Москве или Санкт-Петербурге.
    searchTerms:
      - неправильная парковка в Москве
      - неправильная парковка в Питере
      - штраф за парковку СПб
      - нарушение стоянки Санкт-Петербург
      - парковка на перекрёстке в Москве
      - парковка ёлочкой Мск
      - остановка на мосту в Питере
      - правила остановки Москва
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2500, maxRubles: 2500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      - clause:12.1
      - clause:12.2
      - clause:12.3
      - clause:12.4
      - clause:12.5
      - clause:12.6
      - clause:12.7
      - clause:12.8
      - sign:6.4
      - sign:8.6.1
      - sign:8.6.2
      - sign:8.6.3
      - sign:8.6.4
      - sign:8.6.5
      - sign:8.6.6
      - sign:8.6.7
      - sign:8.6.8
      - sign:8.6.9
  - label: '6'
    title: 'Парковка на переходе, тротуаре, с помехой: Москва, Петербург'
    summary: |-
      В Москве или Санкт-Петербурге совершено одно из нарушений, названных в ч. 3–4, то есть остановка или стоянка:
      - на пешеходном переходе или ближе 5 м перед ним, а также с нарушением правил на тротуаре;
      - на остановке маршрутных ТС или стоянке такси либо ближе 15 м от них, кроме посадки и высадки;
      - на трамвайных путях или дальше первого ряда;
      - с препятствием для других ТС или в тоннеле.
      Исключения для вынужденной остановки из ч. 3, 3.1 и 3.2 действуют и здесь.
    searchTerms:
      - парковка на тротуаре в Москве
      - парковка на тротуаре в Питере
      - на зебре в Москве
      - вторым рядом в Москве
      - парковка на остановке СПб
      - на трамвайных путях в Петербурге
      - перегородил проезд в Москве
      - остановка в тоннеле Мск
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 3000, maxRubles: 3000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    detention: true
    enforces:
      - clause:12.1
      - clause:12.2
      - clause:12.4
      - clause:12.5
      - sign:5.16
      - sign:5.17
      - sign:5.18
      - sign:5.19.1
      - sign:5.19.2
      - marking:1.14.1
      - marking:1.14.2
      - marking:1.14.3
