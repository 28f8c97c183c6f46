code: admin
chapter: 12
number: '12.32'
title: Допуск к управлению нетрезвого или не имеющего прав
searchTerms: [допуск к управлению, ответственность работодателя за водителя]
related: [admin:12.7, admin:12.8, admin:12.31, admin:12.32.1, admin:2.4]
parts:
  - label: ''
    title: Допуск к управлению нетрезвого или водителя без прав
    summary: К управлению ТС допущен водитель, который находится в состоянии опьянения или не имеет права управления.
    searchTerms:
      - допуск пьяного водителя
      - выпустил пьяного в рейс
      - допуск водителя без прав
      - работодатель допустил без категории
      - механик допустил нетрезвого
      - приняли водителя без прав
      - пьяный на служебной машине
      - таксопарк допустил лишённого
      - допустили с просроченными правами
    sanctions:
      - subject: official
        subjectNote: ответственные за техническое состояние и эксплуатацию ТС
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 20000, maxRubles: 20000 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 100000, maxRubles: 100000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    measuresNote: Допущенного водителя отстраняют, а ТС задерживают по его собственному нарушению.
    enforces: [admission:12]
notes:
  - label: ''
    summary: Индивидуальные предприниматели отвечают по этой статье наравне с юридическими лицами.
