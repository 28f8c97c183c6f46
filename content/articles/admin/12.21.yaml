code: admin
chapter: 12
number: '12.21'
title: Нарушение правил перевозки грузов и буксировки
searchTerms: [перевозка груза, буксировка]
related: [admin:12.21.1, admin:12.21.2, admin:12.33]
parts:
  - label: '1'
    title: Нарушение правил перевозки грузов или буксировки
    summary: Нарушены правила перевозки грузов или правила буксировки.
    searchTerms:
      - незакреплённый груз
      - груз торчит
      - груз выступает сзади
      - груз без тента
      - сыпется из кузова
      - груз закрывает обзор
      - доски из багажника
      - груз на крыше
      - груз без красной тряпки
      - перегруз легковой
      - неправильная буксировка
      - тащил на тросе
      - трос без флажков
      - буксировка в гололёд
      - буксировка без стажа
      - груз упал на дорогу
      - щебень без полога
      - не закрепил груз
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
    enforces:
      - clause:20.1
      - clause:20.2
      - clause:20.2(1)
      - clause:20.3
      - clause:20.4
      - clause:23.1
      - clause:23.2
      - clause:23.3
      - clause:23.4
      - clause:24.9
      - admission:9
      - admission:10
