code: criminal
chapter: 27
number: '264.2'
title: Неоднократное превышение скорости или выезд на встречную
searchTerms: [уголовка за встречку, уголовка за скорость, злостный нарушитель, статья для лихачей]
related: [admin:12.9, admin:12.15, admin:4.6, criminal:264.3]
parts:
  - label: '1'
    title: Скорость или встречная полоса после лишения за повтор
    summary: >-
      Водитель превысил скорость более чем на 60 км/ч (ч. 4 или 5 ст. 12.9 КоАП) либо выехал на встречную полосу (ч. 4
      ст. 12.15 КоАП). При этом он считается подвергнутым административному наказанию и лишён права управления по ч. 7
      ст. 12.9 КоАП или ч. 5 ст. 12.15 КоАП.
    searchTerms:
      - третий раз встречка
      - третье превышение скорости
      - уголовная ответственность за встречку
      - уголовная ответственность за превышение
      - лишён за встречку снова встречка
      - лишённый опять превысил
      - систематическое превышение
      - трижды выехал на встречную
    elements:
      - name: Субъект
        text: >-
          Лицо с 16 лет, подвергнутое наказанию и лишённое права управления по ч. 7 ст. 12.9 КоАП или ч. 5 ст. 12.15
          КоАП. Постановление вступило в силу, и в момент нового нарушения срок лишения ещё не истёк.
      - name: Деяние
        text: >-
          Превышение скорости более чем на 60 км/ч (ч. 4 или 5 ст. 12.9 КоАП) либо выезд на встречную полосу или
          встречные трамвайные пути (ч. 4 ст. 12.15 КоАП). Последствия не требуются.
      - name: Способ выявления
        text: И новое, и прежнее нарушение выявлены без автоматических камер.
      - name: Вина
        text: Умысел.
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - {
                  kind: criminalFine,
                  minRubles: 200000,
                  maxRubles: 300000,
                  minIncomeMonths: 12,
                  maxIncomeMonths: 24,
                }
              - { kind: activityBan, maxMonths: 36 }
          - penalties:
              - { kind: compulsoryWork, maxHours: 480 }
              - { kind: activityBan, maxMonths: 36 }
          - penalties:
              - { kind: forcedLabor, maxMonths: 24 }
              - { kind: activityBan, maxMonths: 36 }
          - penalties:
              - { kind: imprisonment, maxMonths: 24 }
              - { kind: activityBan, maxMonths: 36 }
    jurisdiction: court
    limitation: [{ count: 2, unit: years }]
    discountExcluded: true
    measuresNote: >-
      ТС обвиняемого, в том числе в общей собственности, на котором совершено преступление, конфискуют по приговору
      (ст. 104.1 УК).
    repeat: [criminal:264.2:2]
  - label: '2'
    title: Скорость или встречная полоса при судимости по этой статье
    summary: >-
      Водитель с судимостью по этой статье превысил скорость более чем на 60 км/ч (ч. 4 или 5 ст. 12.9 КоАП) либо выехал
      на встречную полосу (ч. 4 ст. 12.15 КоАП).
    searchTerms:
      - судимый снова на встречке
      - судимый опять превысил
      - встречка при судимости
      - превышение при судимости
      - рецидив лихачества
      - четвёртый раз встречка
      - встречка после приговора
      - судимый лихач
    elements:
      - name: Субъект
        text: Лицо с 16 лет с непогашенной и неснятой судимостью по этой статье.
      - name: Деяние
        text: >-
          Превышение скорости более чем на 60 км/ч (ч. 4 или 5 ст. 12.9 КоАП) либо выезд на встречную полосу или
          встречные трамвайные пути (ч. 4 ст. 12.15 КоАП). Последствия не требуются.
      - name: Способ выявления
        text: Нарушение выявлено без автоматических камер.
      - name: Вина
        text: Умысел.
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - {
                  kind: criminalFine,
                  minRubles: 300000,
                  maxRubles: 500000,
                  minIncomeMonths: 24,
                  maxIncomeMonths: 36,
                }
              - { kind: activityBan, maxMonths: 72 }
          - penalties:
              - { kind: correctionalLabor, maxMonths: 24 }
              - { kind: activityBan, maxMonths: 72 }
          - penalties:
              - { kind: restrictionOfLiberty, maxMonths: 36 }
              - { kind: activityBan, maxMonths: 72 }
          - penalties:
              - { kind: forcedLabor, maxMonths: 36 }
              - { kind: activityBan, maxMonths: 72 }
          - penalties:
              - { kind: imprisonment, maxMonths: 36 }
              - { kind: activityBan, maxMonths: 72 }
    jurisdiction: court
    limitation: [{ count: 2, unit: years }]
    discountExcluded: true
    measuresNote: >-
      ТС обвиняемого, в том числе в общей собственности, на котором совершено преступление, конфискуют по приговору
      (ст. 104.1 УК).
notes:
  - label: ''
    summary: Статья не применяется, если нарушения зафиксированы автоматическими камерами.
