code: admin
chapter: 12
number: '12.7'
title: Управление без права управления
searchTerms: [без прав, езда без прав, вождение без прав]
related: [admin:12.3, admin:12.8, admin:12.32, admin:27.12, admin:27.13, criminal:264.3]
parts:
  - label: '1'
    title: Управление без права управления
    summary: ТС управлял водитель, у которого нет права управления им. Учебная езда сюда не относится.
    searchTerms:
      - без прав
      - бесправник
      - нет прав вообще
      - никогда не получал права
      - без ВУ
      - просроченные права
      - истёк срок прав
      - права закончились
      - нет категории
      - не открыта категория
      - без категории А
      - несовершеннолетний за рулём
      - подросток за рулём
      - мопед без прав
      - скутер без прав
      - питбайк без прав
      - не забрал права после лишения
      - не пересдал после лишения
      - права недействительны
      - не имеет права управления
      - квадроцикл без прав
      - езда без категории
      - не та категория
      - езда с просроченными правами
      - питбайк
      - мотоцикл без прав
      - скутер без категории
      - на механике с правами на автомат
      - ученик ездит один без инструктора
      - купленные права
      - ездит с аннулированными правами
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 15000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    removal: true
    detention: true
    enforces: [clause:2.1.1]
  - label: '2'
    title: Управление после лишения прав
    summary: ТС управлял водитель, лишённый права управления.
    searchTerms:
      - водитель лишен прав
      - лишен прав а едет
      - лишенник
      - лишённый за рулём
      - езда после лишения
      - ездит лишённым
      - поймали лишённого
      - сел за руль после лишения
      - права отобрали а ездит
      - езда в период лишения
      - лишён прав и управлял
      - лишенец
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 30000, maxRubles: 30000 }
          - penalties:
              - { kind: arrest, maxDays: 15 }
          - penalties:
              - { kind: compulsoryWork, minHours: 100, maxHours: 200 }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: true
    removal: true
    detention: true
    enforces: [clause:2.1.1]
    repeat: [admin:12.7:4]
  - label: '3'
    title: Передача руля не имеющему прав или лишённому
    summary: >-
      Управление передано человеку, о котором было известно, что права управления у него нет (кроме учебной езды) или
      что он этого права лишён.
    searchTerms:
      - дал руль без прав
      - передал руль бесправнику
      - передача управления лишённому
      - пустил за руль ребёнка
      - дал машину сыну без прав
      - посадил за руль несовершеннолетнего
      - дал порулить
      - передача руля
      - учил жену водить
      - отдал ключи лишеннику
      - передача управления без прав
      - дал машину человеку без прав
      - дал покататься другу без прав
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 30000, maxRubles: 30000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    measuresNote: Того, кто сел за руль, отстраняют, а ТС задерживают по его собственному нарушению.
    enforces: [clause:2.7]
  - label: '4'
    title: Повторное управление после лишения прав
    summary: >-
      Лишённый права управления водитель повторно совершил нарушение из ч. 2, и признаков преступления в этом нет.
    searchTerms:
      - повторно лишённый за рулём
      - лишенник второй раз
      - повторная езда после лишения
      - снова поймали лишённого
      - второй раз ездит лишённым
      - повторный лишенник
      - опять за рулём после лишения
      - повтор езды в период лишения
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 50000, maxRubles: 100000 }
          - penalties:
              - { kind: compulsoryWork, minHours: 150, maxHours: 200 }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: true
    removal: true
    detention: true
    enforces: [clause:2.1.1]
    repeat: [criminal:264.3:1]
