code: admin
chapter: 12
number: '12.3'
title: Управление без документов при себе
searchTerms: [без документов, забыл документы, документы дома, нет документов при себе]
related: [admin:12.7, admin:12.37, admin:27.12, admin:27.13]
parts:
  - label: '1'
    title: Нет при себе регистрационных документов на ТС
    summary: >-
      У водителя нет при себе регистрационных документов на ТС, а когда это требуется — документов о временном ввозе ТС
      с отметками таможни, предусмотренных законодательством Таможенного союза.
    searchTerms:
      - без СТС
      - забыл СТС
      - нет техпаспорта
      - забыл техпаспорт
      - нет свидетельства о регистрации
      - без документов на машину
      - СТС дома
      - потерял СТС
      - нет документов на прицеп
      - нет временного ввоза
      - нет СОР
      - не предъявил СТС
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
    removal: true
    detention: true
    enforces: [clause:2.1.1, clause:2.2]
  - label: '2'
    title: Нет при себе прав, полиса ОСАГО или путевого листа
    summary: |-
      У водителя нет при себе хотя бы одного из документов:
      - на право управления этим ТС;
      - полиса ОСАГО (кроме случаев из ч. 2 и 3 ст. 12.37);
      - путевого листа или товарно-транспортных документов, если их требует закон.
    searchTerms:
      - забыл права
      - права дома
      - забыл ВУ
      - нет прав с собой
      - оставил права дома
      - забыл водительское удостоверение
      - забыл полис
      - страховка дома
      - нет полиса с собой
      - без путевого листа
      - нет путёвки
      - без ТТН
      - нет накладной на груз
      - нет документов на груз
      - потерял права
      - путевой лист
      - права остались дома
      - права остались в другой одежде
      - прав не оказалось с собой
      - нет прав в кармане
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
    enforces: [clause:2.1.1, clause:2.1.1(1), clause:2.2]
  - label: '2.1'
    title: Такси без разрешения при себе
    summary: >-
      Водитель оказывал услуги по перевозке пассажиров и багажа на легковом автомобиле, не имея при себе разрешения на
      работу легкового такси.
    searchTerms:
      - такси без лицензии
      - такси без разрешения
      - таксист забыл разрешение
      - нелегальное такси
      - бомбила
      - таксует без документов
      - нет лицензии такси
      - частный извоз
      - таксист-нелегал
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [clause:2.1.1]
  - label: '3'
    title: Передача руля человеку без прав при себе
    summary: Управление передано человеку, у которого нет при себе документов на право управления этим ТС.
    searchTerms:
      - передал руль забывшему права
      - дал руль без документов
      - передача управления без ВУ
      - пустил за руль без документов
      - друг забыл права
      - жена за рулём забыла права
      - передал машину без удостоверения
      - передача руля права дома
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 3000, maxRubles: 3000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:2.7]
