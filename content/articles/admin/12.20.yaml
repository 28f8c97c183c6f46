code: admin
chapter: 12
number: '12.20'
title: Фары, звуковой сигнал и аварийная сигнализация
searchTerms: [фары, свет, световые приборы]
related: [admin:12.5, admin:12.27]
parts:
  - label: ''
    title: Нарушение правил пользования фарами, сигналом, аварийкой
    summary: |-
      Водитель нарушил правила, по которым применяют:
      - внешние световые приборы;
      - звуковые сигналы;
      - аварийную сигнализацию;
      - знак аварийной остановки.
    searchTerms:
      - без фар
      - не включил фары
      - без ближнего света
      - выключены ходовые огни
      - без ДХО
      - ехал без света
      - забыл включить ближний
      - слепил дальним
      - не переключил дальний
      - дальний в городе
      - противотуманки
      - задние противотуманные фонари
      - сигналил в городе
      - бибикал
      - клаксон без причины
      - не включил аварийку
      - не выставил аварийный знак
      - не поставил треугольник
      - ночью без фар
      - ехал на габаритах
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
      - clause:7.1
      - clause:7.2
      - clause:7.3
      - clause:16.2
      - clause:19.1
      - clause:19.2
      - clause:19.3
      - clause:19.4
      - clause:19.5
      - clause:19.6
      - clause:19.7
      - clause:19.10
      - clause:19.11
