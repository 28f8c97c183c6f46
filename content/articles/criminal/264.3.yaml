code: criminal
chapter: 27
number: '264.3'
title: Неоднократное управление после лишения прав
searchTerms: [уголовка за езду без прав, уголовка для лишенника, злостный лишенник]
related: [admin:12.7, admin:4.6, criminal:264, criminal:264.1]
parts:
  - label: '1'
    title: Езда лишённым после наказания за повторную такую езду
    summary: >-
      Автомобилем, трамваем или другим механическим ТС управлял человек, который лишён права управления и считается
      подвергнутым административному наказанию по ч. 4 ст. 12.7 КоАП.
    searchTerms:
      - третий раз лишённый за рулём
      - лишенник третий раз
      - уголовная ответственность лишённого
      - систематическая езда после лишения
      - конфискация машины у лишенника
      - трижды поймали лишённым
      - срок за езду после лишения
      - уголовное дело на лишенника
      - третий раз без прав
    elements:
      - name: Субъект
        text: >-
          Лицо с 16 лет, лишённое права управления и подвергнутое наказанию по ч. 4 ст. 12.7 КоАП. Постановление
          вступило в силу, и со дня окончания его исполнения не прошёл год (ст. 4.6 КоАП).
      - name: Деяние
        text: >-
          Управление автомобилем, трамваем или другим механическим ТС в период лишения права управления. Преступление
          окончено с началом движения; последствия не требуются.
      - name: Вина
        text: Умысел.
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - {
                  kind: criminalFine,
                  minRubles: 150000,
                  maxRubles: 250000,
                  minIncomeMonths: 12,
                  maxIncomeMonths: 24,
                }
              - { kind: activityBan, maxMonths: 24 }
          - penalties:
              - { kind: compulsoryWork, maxHours: 360 }
              - { kind: activityBan, maxMonths: 24 }
          - penalties:
              - { kind: forcedLabor, maxMonths: 12 }
              - { kind: activityBan, maxMonths: 24 }
          - penalties:
              - { kind: imprisonment, maxMonths: 12 }
              - { kind: activityBan, maxMonths: 24 }
    jurisdiction: court
    limitation: [{ count: 2, unit: years }]
    discountExcluded: true
    measuresNote: >-
      ТС обвиняемого, в том числе в общей собственности, на котором совершено преступление, конфискуют по приговору
      (ст. 104.1 УК).
    repeat: [criminal:264.3:2]
  - label: '2'
    title: Езда лишённым при судимости
    summary: >-
      Автомобилем, трамваем или другим механическим ТС управлял человек, который лишён права управления и имеет
      судимость по этой статье либо по пункту «в» ч. 2, 4 или 6 ст. 264.
    searchTerms:
      - судимый лишенник за рулём
      - лишённый с судимостью
      - судимый снова без прав
      - рецидив езды после лишения
      - лишенник после приговора
      - четвёртый раз лишённым
      - непогашенная судимость лишённый водитель
      - осуждённый лишенник опять поехал
    elements:
      - name: Субъект
        text: >-
          Лицо с 16 лет, лишённое права управления, с непогашенной и неснятой судимостью по этой статье либо по пункту
          «в» ч. 2, 4 или 6 ст. 264.
      - name: Деяние
        text: >-
          Управление автомобилем, трамваем или другим механическим ТС в период лишения права управления. Преступление
          окончено с началом движения; последствия не требуются.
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
