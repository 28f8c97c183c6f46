code: admin
chapter: 12
number: '12.10'
title: Нарушения на железнодорожных переездах
searchTerms: [жд переезд, переезд, железная дорога, жд пути]
related: [admin:12.12, admin:12.15, admin:4.6]
parts:
  - label: '1'
    title: Выезд на закрытый переезд, остановка на переезде
    summary: |-
      Водитель:
      - пересёк железнодорожный путь вне переезда;
      - выехал на переезд, когда шлагбаум закрыт или закрывается либо светофор или дежурный запрещает движение;
      - остановился или стоял на переезде;
      - проехал нерегулируемый переезд, когда в пределах видимости приближался поезд, локомотив или дрезина.
    searchTerms:
      - переезд на красный
      - проехал под шлагбаум
      - объехал шлагбаум
      - закрытый шлагбаум
      - проскочил перед поездом
      - встал на переезде
      - остановка на жд переезде
      - через рельсы вне переезда
      - выехал на закрывающийся переезд
      - лишение за переезд
      - стоянка на переезде
      - переезд на запрещающий сигнал
      - не пропустил поезд
      - проехал переезд под звонок
      - встал на рельсах переезда
      - заглох на переезде
      - поехал когда переезд звенел
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
          - penalties:
              - { kind: deprivation, minMonths: 3, maxMonths: 6 }
    jurisdiction: both
    jurisdictionNote: Рассматривает полиция, но она может передать дело судье (ч. 2 ст. 23.1).
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: true
    enforces: [clause:6.9, clause:12.4, clause:12.5, clause:15.1, clause:15.2, clause:15.3]
    repeat: [admin:12.10:3]
  - label: '2'
    title: Прочие нарушения правил проезда переезда
    summary: Нарушены правила проезда железнодорожного переезда, кроме случаев из ч. 1.
    searchTerms:
      - не остановился перед переездом
      - знак стоп на переезде
      - стоп-линия перед переездом
      - встал близко к шлагбауму
      - сам открыл шлагбаум
      - выехал на переезд в пробку
      - затор за переездом
      - сельхозтехника через переезд
      - правила проезда переезда
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: true
    enforces: [clause:15.2, clause:15.3, clause:15.4, clause:15.5, sign:2.5]
  - label: '3'
    title: Повторный выезд на закрытый переезд или остановка на нём
    summary: Повторно совершено любое из нарушений, названных в ч. 1.
    searchTerms:
      - повторно переезд на красный
      - второй раз под шлагбаум
      - повторное нарушение на переезде
      - год лишения за переезд
      - опять объехал шлагбаум
      - повторная остановка на переезде
      - снова проскочил переезд
      - повтор жд переезд
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: deprivation, minMonths: 12, maxMonths: 12 }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: true
    enforces: [clause:6.9, clause:12.4, clause:12.5, clause:15.1, clause:15.2, clause:15.3]
