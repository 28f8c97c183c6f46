code: admin
chapter: 12
number: '12.18'
title: Непропуск пешехода или велосипедиста
searchTerms: [не пропустил пешехода, преимущество пешехода]
related: [admin:12.24, admin:12.29, admin:12.13]
parts:
  - label: ''
    title: Не уступил дорогу пешеходу или велосипедисту
    summary: >-
      Водитель вопреки ПДД не уступил дорогу пешеходу, велосипедисту или другому участнику движения, у которого было
      преимущество. Непропуск водителей ТС сюда не относится.
    searchTerms:
      - не пропустил пешехода
      - штраф за пешехода
      - непропуск пешехода
      - не уступил на зебре
      - проехал перед пешеходом
      - не остановился перед зеброй
      - не пропустил на переходе
      - не пропустил велосипедиста
      - не уступил пешеходу при повороте
      - не пропустил человека
      - не уступил пешеходу во дворе
      - не пропустил самокатчика
      - камера на пешехода
      - не пропустил пассажиров трамвая
      - не пропустил слепого
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1500, maxRubles: 2500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      - clause:8.3
      - clause:13.1
      - clause:13.8
      - clause:14.1
      - clause:14.2
      - clause:14.3
      - clause:14.5
      - clause:14.6
      - clause:14.7
      - clause:17.1
      - clause:17.3
      - clause:24.11
      - sign:5.19.1
      - sign:5.19.2
      - marking:1.14.1
      - marking:1.14.2
      - marking:1.14.3
      - marking:1.15
