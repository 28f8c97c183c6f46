code: admin
chapter: 12
number: '12.13'
title: Нарушение правил проезда перекрёстков
searchTerms: [перекрёсток, нарушение на перекрёстке]
related: [admin:12.12, admin:12.14, admin:12.18]
parts:
  - label: '1'
    title: Выезд на перекрёсток при заторе
    summary: >-
      Водитель выехал на перекрёсток или пересечение проезжих частей при заторе, был вынужден остановиться и перекрыл
      движение в поперечном направлении.
    searchTerms:
      - выехал на забитый перекрёсток
      - встал на вафельнице
      - штраф за вафельницу
      - перекрыл перекрёсток
      - застрял на перекрёстке
      - пробка на перекрёстке
      - заблокировал перекрёсток
      - выезд на перекрёсток в пробку
      - остановился на жёлтой сетке
      - запер перекрёсток
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:13.2, sign:1.35, marking:1.26]
  - label: '2'
    title: Не уступил дорогу на перекрёстке
    summary: Водитель вопреки ПДД не уступил дорогу ТС, у которого было преимущество при проезде перекрёстка.
    searchTerms:
      - не уступил на перекрёстке
      - не пропустил по главной
      - выехал со второстепенной
      - не уступил помехе справа
      - не уступил на кольце
      - не пропустил на круге
      - не пропустил встречного при повороте
      - не уступил при повороте налево
      - не уступил дорогу
      - не предоставил преимущество на перекрёстке
      - не уступил под стрелку
      - ДТП на перекрёстке
      - проигнорировал знак уступи дорогу
      - не уступил на главной дороге
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      - clause:13.4
      - clause:13.5
      - clause:13.6
      - clause:13.8
      - clause:13.9
      - clause:13.10
      - clause:13.11
      - clause:13.11(1)
      - clause:13.12
      - clause:13.13
      - sign:2.4
      - sign:2.5
      - sign:8.13
      - marking:1.13
