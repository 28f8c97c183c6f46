code: admin
chapter: 12
number: '12.9'
title: Превышение скорости
searchTerms:
  - скорость
  - превышение
  - превысил скорость
  - скоростной режим
  - радар
  - камера на скорость
  - гнал
  - лихач
  - нештрафуемый порог
related: [admin:2.6.1, admin:4.6, admin:28.6, criminal:264.2]
parts:
  - label: '2'
    title: Превышение скорости на 21–40 км/ч
    summary: Установленная скорость превышена более чем на 20 км/ч, но не более чем на 40 км/ч.
    searchTerms:
      - превышение скорости
      - превысил скорость
      - штраф за скорость
      - небольшое превышение
      - превышение от 20 до 40
      - быстро ехал
      - поймал радар
      - тренога сняла
      - минимальный штраф за скорость
      - нарушение скоростного режима
      - превышение
      - превышение скорости с камеры
      - ехал быстрее разрешённого
      - гнал по трассе
      - гнал по городу
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 750, maxRubles: 750 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      - clause:10.1
      - clause:10.2
      - clause:10.3
      - clause:10.4
      - clause:10.5
      - sign:3.24
      - sign:5.23.1
      - sign:5.23.2
      - sign:5.31
    speedExcess: { overKmh: 20, upToKmh: 40 }
  - label: '3'
    title: Превышение скорости на 41–60 км/ч
    summary: Установленная скорость превышена более чем на 40 км/ч, но не более чем на 60 км/ч.
    searchTerms:
      - превышение от 40 до 60
      - превысил больше сорока
      - превышение на пятьдесят
      - сильно превысил
      - значительное превышение
      - скорость плюс 50
      - перебор скорости на 50
      - разогнался выше лимита
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1500, maxRubles: 2250 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      - clause:10.1
      - clause:10.2
      - clause:10.3
      - clause:10.4
      - clause:10.5
      - sign:3.24
      - sign:5.23.1
      - sign:5.23.2
      - sign:5.31
    repeat: [admin:12.9:6]
    speedExcess: { overKmh: 40, upToKmh: 60 }
  - label: '4'
    title: Превышение скорости на 61–80 км/ч
    summary: Установленная скорость превышена более чем на 60 км/ч, но не более чем на 80 км/ч.
    searchTerms:
      - превышение от 60 до 80
      - лишение за скорость
      - превысил больше шестидесяти
      - превышение на семьдесят
      - скорость плюс 70
      - отберут права за скорость
      - большое превышение
      - лишенческое превышение
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 3000, maxRubles: 3750 }
          - penalties:
              - { kind: deprivation, minMonths: 4, maxMonths: 6 }
    jurisdiction: both
    jurisdictionNote: Рассматривает полиция, но она может передать дело судье (ч. 2 ст. 23.1).
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: false
    enforces:
      - clause:10.1
      - clause:10.2
      - clause:10.3
      - clause:10.4
      - clause:10.5
      - sign:3.24
      - sign:5.23.1
      - sign:5.23.2
      - sign:5.31
    repeat: [admin:12.9:7]
    speedExcess: { overKmh: 60, upToKmh: 80 }
  - label: '5'
    title: Превышение скорости более чем на 80 км/ч
    summary: Установленная скорость превышена более чем на 80 км/ч.
    searchTerms:
      - превышение свыше 80
      - превысил больше восьмидесяти
      - превышение на сто
      - максимальный штраф за скорость
      - летел под двести
      - огромное превышение
      - стритрейсер
      - гонки по городу
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 7500, maxRubles: 7500 }
          - penalties:
              - { kind: deprivation, minMonths: 6, maxMonths: 6 }
    jurisdiction: both
    jurisdictionNote: Рассматривает полиция, но она может передать дело судье (ч. 2 ст. 23.1).
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: false
    enforces:
      - clause:10.1
      - clause:10.2
      - clause:10.3
      - clause:10.4
      - clause:10.5
      - sign:3.24
      - sign:5.23.1
      - sign:5.23.2
      - sign:5.31
    repeat: [admin:12.9:7]
    speedExcess: { overKmh: 80 }
  - label: '6'
    title: Повторное превышение скорости на 41–60 км/ч
    summary: >-
      Повторно совершено нарушение из ч. 3: скорость превышена более чем на 40 км/ч, но не более чем на 60 км/ч.
    searchTerms:
      - повторное превышение
      - второй раз превысил
      - повтор по скорости
      - повторное превышение на 40
      - повторное превышение на 50
      - опять превысил скорость
      - второй штраф за скорость
      - снова попался на скорости
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 3000, maxRubles: 3750 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: true
    enforces:
      - clause:10.1
      - clause:10.2
      - clause:10.3
      - clause:10.4
      - clause:10.5
      - sign:3.24
      - sign:5.23.1
      - sign:5.23.2
      - sign:5.31
  - label: '7'
    title: Повторное превышение скорости более чем на 60 км/ч
    summary: 'Повторно совершено нарушение из ч. 4 или 5: скорость превышена более чем на 60 км/ч.'
    searchTerms:
      - повторное превышение на 60
      - повторное превышение на 80
      - год лишения за скорость
      - повторное большое превышение
      - второй раз сильно превысил
      - лишение за повторное превышение
      - повторно гнал
      - злостное превышение скорости
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: deprivation, minMonths: 12, maxMonths: 12 }
          - condition: camera
            penalties:
              - { kind: fine, minRubles: 7500, maxRubles: 7500 }
    jurisdiction: both
    jurisdictionNote: При фиксации автоматической камерой рассматривает полиция, в остальных случаях — судья.
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: true
    enforces:
      - clause:10.1
      - clause:10.2
      - clause:10.3
      - clause:10.4
      - clause:10.5
      - sign:3.24
      - sign:5.23.1
      - sign:5.23.2
      - sign:5.31
    repeat: [criminal:264.2:1]
