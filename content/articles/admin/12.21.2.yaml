code: admin
chapter: 12
number: '12.21.2'
title: Нарушение правил перевозки опасных грузов
searchTerms: [опасный груз, ДОПОГ, АДР, бензовоз]
related: [admin:12.21, admin:12.21.1, admin:27.13]
parts:
  - label: '1'
    title: 'Опасный груз: нет документов, оснащения, нарушены условия'
    summary: |-
      Опасный груз перевозился с одним из нарушений правил его перевозки:
      - у водителя нет свидетельства о подготовке, свидетельства о допуске ТС, специального разрешения или аварийной карточки;
      - конструкция ТС не отвечает этим правилам;
      - на ТС нет элементов системы информации об опасности;
      - нет оборудования или средств для ликвидации последствий происшествия;
      - не соблюдены условия перевозки.
    searchTerms:
      - без ДОПОГ
      - нет свидетельства ДОПОГ
      - опасный груз без разрешения
      - бензовоз без допуска
      - нет оранжевых табличек
      - нет аварийной карточки
      - опасный груз без маркировки
      - газовоз без документов
      - просрочен ДОПОГ
      - перевозка топлива без разрешения
      - нет набора АДР
      - газовые баллоны без допуска
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2000, maxRubles: 2500 }
          - penalties:
              - { kind: deprivation, minMonths: 4, maxMonths: 6 }
      - subject: official
        subjectNote: ответственные за перевозку
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 15000, maxRubles: 20000 }
      - subject: legalEntity
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 400000, maxRubles: 500000 }
    jurisdiction: both
    jurisdictionNote: >-
      Рассматривает полиция или Ространснадзор, а при международной перевозке без специального разрешения — также
      таможня. Дело могут передать судье (ч. 2 ст. 23.1).
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: false
    detention: true
    measuresNote: >-
      Если ТС из-за его характеристик нельзя переместить на спецстоянку, его задерживают блокирующим устройством (ч. 1
      ст. 27.13).
    enforces: [clause:2.1.1, clause:23.5, admission:8, fault:9.17]
  - label: '2'
    title: Прочие нарушения правил перевозки опасных грузов
    summary: Нарушены правила перевозки опасных грузов, кроме случаев из ч. 1.
    searchTerms:
      - иное нарушение ДОПОГ
      - мелкое нарушение опасный груз
      - прочие нарушения АДР
      - нарушение при перевозке ГСМ
      - нарушил правила перевозки топлива
      - перевозка химикатов с нарушением
      - перевозка газа с нарушением
      - нарушение водителя бензовоза
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1500 }
      - subject: official
        subjectNote: ответственные за перевозку
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 10000 }
      - subject: legalEntity
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 150000, maxRubles: 250000 }
    jurisdiction: police
    jurisdictionNote: Дело может рассмотреть и Ространснадзор (ст. 23.36).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:23.5]
