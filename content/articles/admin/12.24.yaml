code: admin
chapter: 12
number: '12.24'
title: ДТП с лёгким или средним вредом здоровью
searchTerms:
  - ДТП с пострадавшими
  - авария с пострадавшим
  - вред здоровью в ДТП
  - сбил пешехода
  - наезд на пешехода
  - ДТП с ранеными
related: [admin:12.27, admin:12.30, admin:27.12, criminal:264]
parts:
  - label: '1'
    title: Нарушение, повлёкшее лёгкий вред здоровью
    summary: Из-за нарушения ПДД или правил эксплуатации ТС потерпевшему причинён лёгкий вред здоровью.
    searchTerms:
      - лёгкий вред здоровью
      - ДТП с лёгким вредом
      - лёгкие телесные
      - сбил пешехода лёгкие травмы
      - сотрясение после ДТП
      - пассажир легко пострадал
      - лёгкая степень тяжести
      - небольшие травмы в аварии
      - пострадавший легко ранен
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 3750, maxRubles: 7500 }
          - penalties:
              - { kind: deprivation, minMonths: 12, maxMonths: 18 }
    jurisdiction: court
    limitation: [{ count: 1, unit: years }]
    discountExcluded: true
    enforces: [clause:1.5]
  - label: '2'
    title: Нарушение, повлёкшее вред здоровью средней тяжести
    summary: Из-за нарушения ПДД или правил эксплуатации ТС здоровью потерпевшего причинён вред средней тяжести.
    searchTerms:
      - средний вред здоровью
      - ДТП средней тяжести
      - средние телесные
      - перелом после ДТП
      - сбил пешехода перелом
      - пассажир сломал руку
      - средняя степень тяжести
      - долгое лечение после аварии
      - травмы средней тяжести
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 15000, maxRubles: 37500 }
          - penalties:
              - { kind: deprivation, minMonths: 18, maxMonths: 24 }
    jurisdiction: court
    limitation: [{ count: 1, unit: years }]
    discountExcluded: true
    enforces: [clause:1.5]
notes:
  - label: '1'
    summary: >-
      Лёгкий вред здоровью — это кратковременное расстройство здоровья либо стойкая, но незначительная потеря общей
      трудоспособности.
  - label: '2'
    summary: >-
      Вред средней тяжести — это длительное расстройство здоровья без опасности для жизни либо значительная стойкая
      потеря общей трудоспособности, но меньше чем на треть.
