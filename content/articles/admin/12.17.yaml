code: admin
chapter: 12
number: '12.17'
title: Помеха маршрутному ТС или спецтранспорту, выделенная полоса
searchTerms: [не уступил спецтранспорту, приоритет общественного транспорта, не пропустил машину с мигалкой]
related: [admin:12.14, admin:12.15, admin:12.19]
parts:
  - label: '1'
    title: Не уступил маршрутному ТС или машине с маячком и сиреной
    summary: >-
      Водитель не предоставил преимущество маршрутному ТС либо ТС, у которого одновременно включены синий маячок и
      специальный звуковой сигнал.
    searchTerms:
      - не пропустил автобус
      - не уступил автобусу от остановки
      - не пропустил трамвай
      - не уступил троллейбусу
      - подрезал автобус
      - не пропустил маршрутку
      - не уступил мигалке без раскраски
      - не выпустил автобус из кармана
      - не уступил общественному транспорту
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
    enforces: [clause:3.2, clause:18.1, clause:18.3]
  - label: '1.1'
    title: Движение или остановка на выделенной полосе
    summary: >-
      Водитель вопреки ПДД ехал по полосе для маршрутных ТС или остановился на ней. Случаи из ч. 1.2, а также из ч. 3–5
      ст. 12.15 сюда не входят.
    searchTerms:
      - выделенка
      - выделенная полоса
      - автобусная полоса
      - езда по выделенке
      - ехал по автобусной полосе
      - полоса А
      - остановка на выделенке
      - полоса общественного транспорта
      - заехал на выделенку
      - объезд пробки по выделенке
      - камера на выделенке
      - движение по полосе для маршрутных ТС
      - ехал по полосе с буквой А
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2250, maxRubles: 2250 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:18.2, sign:5.11.1, sign:5.13.1, sign:5.13.2, sign:5.14.1, marking:1.23.1]
  - label: '1.2'
    title: Выделенная полоса в Москве и Петербурге
    summary: >-
      Нарушение из ч. 1.1 (движение или остановка на полосе для маршрутных ТС) совершено в Москве или Санкт-Петербурге.
    searchTerms:
      - выделенка в Москве
      - выделенка в Питере
      - автобусная полоса Москва
      - выделенная полоса СПб
      - полоса А в Санкт-Петербурге
      - выделенка Мск
      - остановка на выделенке в Москве
      - автобусная полоса в Питере
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 4500, maxRubles: 4500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:18.2, sign:5.11.1, sign:5.13.1, sign:5.13.2, sign:5.14.1, marking:1.23.1]
  - label: '2'
    title: Не уступил оперативной машине со спецсигналами
    summary: >-
      Водитель не предоставил преимущество ТС со специальной цветографической схемой, надписями и обозначениями. У этого
      ТС одновременно работали специальный звуковой сигнал и синий маячок либо синий и красный маячки.
    searchTerms:
      - не пропустил скорую
      - не уступил скорой помощи
      - не пропустил пожарную
      - не уступил полиции
      - не пропустил ДПС с мигалкой
      - заблокировал скорую
      - не уступил машине с сиреной
      - не пропустил реанимацию
      - не пропустил спецтранспорт
      - лишение за скорую
      - не уступил МЧС
      - не уступил пожарным
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 7500, maxRubles: 10000 }
          - penalties:
              - { kind: deprivation, minMonths: 6, maxMonths: 12 }
    jurisdiction: both
    jurisdictionNote: Рассматривает полиция, но она может передать дело судье (ч. 2 ст. 23.1).
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: false
    enforces: [clause:3.2, clause:3.3]
  - label: '3'
    title: Не уступил машине без раскраски с сине-красными маячками
    summary: >-
      Водитель не предоставил преимущество ТС без специальной цветографической схемы, надписей и обозначений, у которого
      одновременно работали синий и красный маячки и специальный звуковой сигнал, либо ТС, которое оно сопровождало.
    searchTerms:
      - не пропустил кортеж
      - не уступил кортежу
      - не уступил машине ФСО
      - не пропустил машину сопровождения
      - красно-синяя мигалка без раскраски
      - помешал кортежу
      - не уступил сопровождаемой машине
      - не пропустил эскорт
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 7500, maxRubles: 10000 }
          - penalties:
              - { kind: deprivation, minMonths: 6, maxMonths: 12 }
    jurisdiction: both
    jurisdictionNote: Рассматривает полиция, но она может передать дело судье (ч. 2 ст. 23.1).
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: false
    enforces: [clause:3.2]
