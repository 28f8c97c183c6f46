code: admin
chapter: 12
number: '12.30'
title: Помеха или вред здоровью по вине пешехода, иного участника
searchTerms: [ДТП по вине пешехода, виноват пешеход, виноват велосипедист]
related: [admin:12.29, admin:12.24]
parts:
  - label: '1'
    title: Пешеход или иной участник создал помеху движению
    summary: >-
      Пешеход, пассажир или другой участник движения, кроме водителя ТС, нарушил ПДД и этим создал помеху движению
      транспорта.
    searchTerms:
      - пешеход создал помеху
      - выбежал на дорогу
      - пешеход выскочил перед машиной
      - велосипедист создал помеху
      - самокатчик подрезал машину
      - пассажир открыл дверь помеха
      - пешеход мешал движению
      - бросился под колёса
      - пешеход вынудил тормозить
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      [clause:1.5, clause:4.3, clause:4.5, clause:4.6, clause:4.7, clause:5.1, clause:17.1, clause:24.6(1)]
  - label: '2'
    title: Вред здоровью по вине пешехода или иного участника
    summary: >-
      Пешеход, пассажир или другой участник движения, кроме водителя ТС, нарушил ПДД и по неосторожности причинил
      здоровью потерпевшего лёгкий вред или вред средней тяжести.
    searchTerms:
      - самокатчик сбил пешехода
      - велосипедист сбил человека
      - пострадавший по вине пешехода
      - наезд электросамоката с травмой
      - пассажир травмировал дверью велосипедиста
      - из-за пешехода пострадал водитель
      - курьер на велосипеде сбил
      - травма по вине велосипедиста
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1500 }
    jurisdiction: police
    limitation: [{ count: 1, unit: years }]
    discountExcluded: false
    enforces: [clause:1.5]
