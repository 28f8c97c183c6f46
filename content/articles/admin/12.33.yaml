code: admin
chapter: 12
number: '12.33'
title: Повреждение дорог и создание помех движению
searchTerms: [повреждение дороги, порча дорожного имущества]
related: [admin:12.34, admin:12.21]
parts:
  - label: ''
    title: Повреждение дороги, знаков или умышленная помеха движению
    summary: |-
      Наказывается:
      - повреждение дороги, железнодорожного переезда, другого дорожного сооружения или технических средств организации движения, если оно угрожает безопасности движения;
      - умышленное создание помех движению, в том числе загрязнение покрытия.
    searchTerms:
      - сбил дорожный знак
      - снёс отбойник
      - сломал светофор
      - повредил ограждение
      - испортил асфальт
      - вынес грязь на дорогу
      - грязь со стройки
      - высыпал мусор на дорогу
      - перегородил дорогу блоками
      - самовольный лежачий полицейский
      - гусеницами по асфальту
      - разлил солярку на дороге
      - сломал шлагбаум на переезде
      - перекопал дорогу
      - снег на проезжую часть
    sanctions:
      - subject: citizen
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 10000 }
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 25000, maxRubles: 25000 }
      - subject: legalEntity
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 300000, maxRubles: 300000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:1.5]
