code: admin
chapter: 12
number: '12.28'
title: Нарушение правил движения в жилой зоне
searchTerms: [жилая зона, двор, дворовая территория]
related: [admin:12.19, admin:12.18, admin:12.9]
parts:
  - label: '1'
    title: Нарушение правил движения в жилой зоне
    summary: >-
      Нарушены правила, которые действуют для ТС в жилых зонах. Случай из ч. 2 (Москва и Санкт-Петербург) сюда не
      входит.
    searchTerms:
      - сквозной проезд через двор
      - объезд пробки дворами
      - прогрев во дворе
      - стоянка с работающим двигателем
      - грузовик во дворе
      - фура ночует во дворе
      - автобус стоит во дворе
      - учебная езда во дворе
      - грел машину под окнами
      - срезал через двор
      - нарушение в жилой зоне
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1500, maxRubles: 1500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:17.2, clause:17.4, sign:5.21]
  - label: '2'
    title: Нарушение в жилой зоне в Москве и Петербурге
    summary: Нарушение правил движения в жилой зоне из ч. 1 совершено в Москве или Санкт-Петербурге.
    searchTerms:
      - жилая зона Москва
      - жилая зона СПб
      - сквозной проезд двора в Москве
      - прогрев во дворе в Москве
      - грузовик во дворе в Питере
      - дворами в Санкт-Петербурге
      - фура во дворе Мск
      - работающий двигатель двор Петербург
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 3000, maxRubles: 3000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:17.2, clause:17.4, sign:5.21]
