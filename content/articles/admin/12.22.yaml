code: admin
chapter: 12
number: '12.22'
title: Нарушение правил учебной езды
searchTerms: [учебная езда, автошкола]
related: [admin:12.7, admin:12.11]
parts:
  - label: ''
    title: Нарушение правил учебной езды обучающим
    summary: Водитель, который обучает вождению, нарушил правила учебной езды.
    searchTerms:
      - штраф инструктору
      - автоинструктор нарушил
      - учебная машина без знака У
      - нет дублирующих педалей
      - инструктор без документов
      - обучение вождению с нарушением
      - учебная езда вне маршрута
      - ученик младше 16 лет
      - нет зеркала для инструктора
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
    enforces: [clause:21.1, clause:21.2, clause:21.3, clause:21.4, clause:21.5, clause:21.6, admission:5]
