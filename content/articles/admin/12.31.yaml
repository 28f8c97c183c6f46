code: admin
chapter: 12
number: '12.31'
title: Выпуск на линию ТС с нарушениями
searchTerms: [выпуск на линию, штраф механику, ответственность за выпуск]
related: [admin:12.5, admin:12.1, admin:12.32, admin:11.23, admin:2.4]
parts:
  - label: '1'
    title: Выпуск на линию ТС без регистрации или техосмотра
    summary: На линию выпущено ТС, которое не зарегистрировано в установленном порядке или не прошло технический осмотр.
    searchTerms:
      - выпуск без техосмотра
      - выпустил без диагностической карты
      - выпуск незарегистрированного ТС
      - организация без техосмотра
      - механик выпустил без ТО
      - служебная машина не на учёте
      - выпустили в рейс без учёта
      - юрлицо нет техосмотра
    sanctions:
      - subject: official
        subjectNote: ответственные за техническое состояние и эксплуатацию ТС
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 500, maxRubles: 500 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 50000, maxRubles: 50000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [admission:1, admission:11, admission:12]
  - label: '2'
    title: Выпуск на линию неисправного или переоборудованного ТС
    summary: |-
      На линию выпущено ТС:
      - с неисправностями, при которых эксплуатация запрещена (кроме случаев из ч. 2 ст. 11.23);
      - либо переоборудованное без разрешения.
    searchTerms:
      - выпуск неисправного ТС
      - механик выпустил неисправную машину
      - выпустил на лысой резине
      - выпуск переоборудованного ТС
      - выпустили неисправный автобус
      - завгар выпустил с неисправностью
      - выпуск с незаконным ГБО
      - отправили в рейс сломанную машину
    sanctions:
      - subject: official
        subjectNote: ответственные за техническое состояние и эксплуатацию ТС
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 8000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [admission:11, admission:12]
  - label: '3'
    title: Выпуск ТС с подложными номерами или недопустимыми огнями
    summary: |-
      На линию выпущено ТС с заведомо подложными номерами либо ТС, на передней части которого стоят:
      - световые приборы с красными огнями или красные световозвращатели;
      - либо световые приборы, у которых и цвет огней, и режим работы не отвечают Основным положениям.
    searchTerms:
      - выпуск с подложными номерами
      - выпустил с чужими номерами
      - выпуск с красными огнями
      - выпустил со стробоскопами
      - механик выпустил с левыми номерами
      - служебная машина с поддельными номерами
      - выпуск с нештатным светом
      - выпустили с красной подсветкой
    sanctions:
      - subject: official
        subjectNote: ответственные за техническое состояние и эксплуатацию ТС
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 15000, maxRubles: 20000 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 50000, maxRubles: 50000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [admission:11, admission:12, fault:3.1, fault:3.7]
  - label: '4'
    title: Выпуск ТС с незаконными спецсигналами или раскраской
    summary: |-
      На линию выпущено ТС:
      - с устройствами специальных световых или звуковых сигналов, установленными без разрешения (охранная сигнализация не в счёт);
      - либо с незаконно нанесённой снаружи цветографической схемой оперативных служб.
    searchTerms:
      - выпуск с мигалкой
      - выпустил с крякалкой
      - выпуск со спецсигналами
      - выпуск в спецраскраске
      - машина ЧОП с мигалкой
      - выпустили в раскраске полиции
      - служебная машина с незаконной сиреной
      - выпуск с цветографической схемой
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
              - { kind: fine, minRubles: 50000, maxRubles: 50000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [admission:11, admission:12, fault:9.7]
notes:
  - label: ''
    summary: Индивидуальные предприниматели отвечают по этой статье наравне с юридическими лицами.
