code: admin
chapter: 12
number: '12.12'
title: Проезд на запрещающий сигнал
searchTerms: [светофор, запрещающий сигнал, нарушение на светофоре]
related: [admin:12.10, admin:12.13, admin:4.6]
parts:
  - label: '1'
    title: Проезд на запрещающий сигнал светофора или регулировщика
    summary: >-
      Водитель проехал на запрещающий сигнал светофора или жест регулировщика. Случаи из ч. 2, а также из ч. 1 ст. 12.10
      сюда не входят.
    searchTerms:
      - проезд на красный
      - красный свет
      - проехал на красный
      - проскочил на жёлтый
      - проезд на жёлтый
      - на красный
      - пролетел светофор
      - не остановился на светофоре
      - поворот без стрелки
      - повернул на выключенную стрелку
      - поворот направо на красный
      - не послушал регулировщика
      - проехал на жест регулировщика
      - проскочил перекрёсток на красный
      - камера на светофоре
      - красный крест реверсивного светофора
      - проезд на запрещающий сигнал
      - штраф за красный свет
      - не успел на жёлтый
      - не выполнил сигнал регулировщика
      - проехал когда уже горел красный
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1500, maxRubles: 1500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      [clause:6.2, clause:6.3, clause:6.7, clause:6.8, clause:6.10, clause:6.13, clause:6.15, clause:13.7]
    repeat: [admin:12.12:3]
  - label: '2'
    title: Заезд за стоп-линию при запрещающем сигнале
    summary: >-
      При запрещающем сигнале светофора или жесте регулировщика водитель не остановился перед стоп-линией, обозначенной
      знаком или разметкой.
    searchTerms:
      - стоп-линия
      - заехал за стоп-линию
      - наехал на стоп-линию
      - пересёк стоп-линию
      - встал за стоп-линией
      - выехал за линию на светофоре
      - не остановился перед стоп-линией
      - камера на стоп-линию
      - бампер за стоп-линией
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 800, maxRubles: 800 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:6.13, clause:13.7, sign:6.16, marking:1.12]
  - label: '3'
    title: Повторный проезд на запрещающий сигнал
    summary: Водитель повторно проехал на запрещающий сигнал светофора или жест регулировщика (нарушение из ч. 1).
    searchTerms:
      - повторно на красный
      - второй раз на красный
      - повторный проезд светофора
      - лишение за красный
      - опять проехал на красный
      - повторно на жёлтый
      - повтор по светофору
      - дважды за год на красный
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
    discountExcluded: true
    enforces:
      [clause:6.2, clause:6.3, clause:6.7, clause:6.8, clause:6.10, clause:6.13, clause:6.15, clause:13.7]
