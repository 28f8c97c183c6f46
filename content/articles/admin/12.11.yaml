code: admin
chapter: 12
number: '12.11'
title: Нарушения на автомагистрали
searchTerms: [автомагистраль, магистраль, скоростная трасса, автобан]
related: [admin:12.14, admin:12.9]
parts:
  - label: '1'
    title: ТС медленнее 40 км/ч или остановка на автомагистрали
    summary: >-
      Водитель ехал по автомагистрали на ТС, которое по характеристикам или состоянию не развивает 40 км/ч, либо
      остановился на ней вне специальной площадки для стоянки.
    searchTerms:
      - остановка на магистрали
      - встал на автомагистрали
      - остановился на обочине магистрали
      - трактор на магистрали
      - тихоход на автомагистрали
      - медленнее 40 по магистрали
      - стоянка на автомагистрали
      - остановился на скоростной трассе
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:16.1, sign:5.1]
  - label: '2'
    title: Грузовик дальше второй полосы, учебная езда на магистрали
    summary: >-
      По автомагистрали двигался грузовой автомобиль с разрешённой максимальной массой больше 3,5 т дальше второй
      полосы, либо на ней велась учебная езда.
    searchTerms:
      - фура в левом ряду
      - грузовик в третьей полосе
      - грузовик дальше второй полосы
      - фура в левой полосе магистрали
      - большегруз в третьем ряду
      - учебная езда по магистрали
      - ученик на автомагистрали
      - грузовик на магистрали
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:16.1, sign:5.1]
  - label: '3'
    title: Разворот или задний ход на автомагистрали
    summary: >-
      На автомагистрали водитель развернулся, въехал в технологический разрыв разделительной полосы или двигался задним
      ходом.
    searchTerms:
      - разворот на магистрали
      - задним ходом по магистрали
      - сдавал назад на трассе
      - технологический разрыв
      - развернулся в разрыве отбойника
      - проехал съезд и сдал назад
      - заехал в разрыв разделительной
      - задний ход на автобане
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2500, maxRubles: 2500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:16.1, sign:5.1]
