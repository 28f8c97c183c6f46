code: admin
chapter: 12
number: '12.36.1'
title: Телефон за рулём
searchTerms: [телефон, мобильник]
related: [admin:12.6, admin:2.6.1]
parts:
  - label: ''
    title: Пользование телефоном за рулём без гарнитуры
    summary: >-
      Водитель во время движения пользовался телефоном без устройства, которое позволяет разговаривать, не занимая рук.
    searchTerms:
      - телефон за рулём
      - разговор по телефону
      - говорил по мобильному
      - телефон в руке
      - без гарнитуры
      - без хендс-фри
      - переписка за рулём
      - смартфон в руках
      - писал смс на ходу
      - камера на телефон
      - болтал по сотовому
      - сидел в телефоне
      - трубка у уха
      - гаджет за рулём
      - держал телефон в руках
      - звонок за рулём
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1500, maxRubles: 1500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:2.7]
