code: admin
chapter: 12
number: '12.15'
title: Расположение на дороге, встречная полоса и обгон
searchTerms: [встречка, обгон, выезд на встречную, расположение на проезжей части]
related: [admin:12.16, admin:12.17, admin:4.6, criminal:264.2]
parts:
  - label: '1'
    title: Езда по обочине, нарушение рядности или дистанции
    summary: |-
      Водитель:
      - нарушил правила расположения ТС на проезжей части или встречного разъезда;
      - двигался по обочине;
      - пересёк организованную транспортную или пешую колонну либо занял в ней место.
    searchTerms:
      - обочина
      - обочечник
      - езда по обочине
      - объезд пробки по обочине
      - обгон по обочине
      - обгон справа по обочине
      - не соблюдал дистанцию
      - дистанция
      - боковой интервал
      - въехал в зад
      - догнал впереди идущего
      - левый ряд при свободном правом
      - езда между рядами
      - междурядье
      - ехал по двум полосам
      - вклинился в колонну
      - пересёк колонну
      - рядность
      - езда по разделительной полосе
      - не разъехались со встречным
      - занял левый ряд
      - занял левую полосу
      - висел на бампере
      - прижимался к впереди идущему
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2250, maxRubles: 2250 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      - clause:1.4
      - clause:2.7
      - clause:9.1
      - clause:9.3
      - clause:9.4
      - clause:9.5
      - clause:9.6
      - clause:9.7
      - clause:9.8
      - clause:9.9
      - clause:9.10
      - clause:9.11
      - clause:9.12
      - clause:11.7
      - clause:24.7
      - sign:5.14.2
      - marking:1.2
  - label: '1.1'
    title: Тихоходное ТС не пропустило попутный транспорт
    summary: |-
      Вне населённого пункта водитель вопреки ПДД не дал обогнать или опередить себя тем, кто ехал следом. Это относится к водителю:
      - тихоходного ТС;
      - ТС с крупногабаритным грузом;
      - ТС, идущего не быстрее 30 км/ч.
    searchTerms:
      - тихоход не пропускает
      - трактор собрал пробку
      - трактор не дал обогнать
      - собрал за собой колонну
      - комбайн не пропустил
      - не принял вправо для обгона
      - медленно ехал не пропускал
      - негабарит не пропускает поток
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:11.6]
  - label: '2'
    title: Езда по тротуару, пешеходной или велосипедной дорожке
    summary: Водитель вопреки ПДД двигался по тротуару, пешеходной или велосипедной дорожке.
    searchTerms:
      - езда по тротуару
      - проехал по тротуару
      - заехал на тротуар
      - объезд пробки по тротуару
      - ехал по велодорожке
      - машина на пешеходной дорожке
      - движение по тротуару
      - мотоцикл по тротуару
      - срезал через тротуар
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2000, maxRubles: 2000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      - clause:9.9
      - sign:4.4.1
      - sign:4.5.1
      - sign:4.5.2
      - sign:4.5.4
      - sign:4.5.5
      - marking:1.23.2
      - marking:1.23.3
  - label: '3'
    title: Выезд на встречную полосу при объезде препятствия
    summary: >-
      Объезжая препятствие, водитель вопреки ПДД выехал на встречную полосу или на трамвайные пути встречного
      направления.
    searchTerms:
      - объезд препятствия по встречке
      - объезд препятствия через сплошную
      - объехал яму по встречке
      - объехал ДТП по встречной
      - объезжал сломанную машину
      - объезд аварии через сплошную
      - объезд по встречным трамвайным путям
      - объезд ремонта по встречке
      - объезд через двойную сплошную
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1500, maxRubles: 2250 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:9.1(1), clause:9.2, clause:9.3, clause:9.6, marking:1.1, marking:1.3, marking:1.11]
  - label: '4'
    title: Выезд на встречную полосу в нарушение ПДД
    summary: >-
      Водитель вопреки ПДД выехал на встречную полосу или на трамвайные пути встречного направления. Объезд препятствия
      (ч. 3) сюда не входит.
    searchTerms:
      - встречка
      - выезд на встречку
      - езда по встречной полосе
      - обгон через сплошную
      - двойная сплошная
      - пересёк двойную сплошную
      - обгон под знак
      - обгон в запрещённом месте
      - обгон на пешеходном переходе
      - обгон на мосту
      - обгон на перекрёстке
      - обгон в конце подъёма
      - обгон перед переездом
      - закончил обгон через сплошную
      - двойной обгон
      - обгон паровозиком
      - встречные трамвайные пути
      - объезд пробки по встречке
      - лишение за встречку
      - срезал поворот по встречке
      - обгон в тоннеле
      - обгон на опасном повороте
      - обогнал фуру через сплошную
      - две сплошные
      - выезд на встречную
      - обгон
      - обгон по встречной
      - пересёк сплошную при обгоне
      - обгон в зоне действия знака
      - встречка через сплошную
      - вышел на обгон лоб в лоб
      - срезал угол по встречной
      - двойная
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 7500, maxRubles: 7500 }
          - penalties:
              - { kind: deprivation, minMonths: 4, maxMonths: 6 }
    jurisdiction: both
    jurisdictionNote: Рассматривает полиция, но она может передать дело судье (ч. 2 ст. 23.1).
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: false
    enforces:
      - clause:3.2
      - clause:8.6
      - clause:9.1(1)
      - clause:9.2
      - clause:9.3
      - clause:9.6
      - clause:11.2
      - clause:11.4
      - clause:15.3
      - sign:3.1
      - sign:3.20
      - sign:3.22
      - sign:4.3
      - sign:5.11.1
      - sign:5.11.2
      - sign:5.15.7
      - marking:1.1
      - marking:1.3
      - marking:1.11
    repeat: [admin:12.15:5]
  - label: '5'
    title: Повторный выезд на встречную полосу
    summary: >-
      Водитель повторно совершил нарушение из ч. 4: вопреки ПДД выехал на встречную полосу или встречные трамвайные
      пути.
    searchTerms:
      - повторная встречка
      - второй раз встречка
      - повторный обгон через сплошную
      - год лишения за встречку
      - опять выехал на встречку
      - повторный обгон под знак
      - повторно двойная сплошная
      - повторная встречка с камеры
      - повтор по встречке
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
      - clause:3.2
      - clause:8.6
      - clause:9.1(1)
      - clause:9.2
      - clause:9.3
      - clause:9.6
      - clause:11.2
      - clause:11.4
      - clause:15.3
      - sign:3.1
      - sign:3.20
      - sign:3.22
      - sign:4.3
      - sign:5.11.1
      - sign:5.11.2
      - sign:5.15.7
      - marking:1.1
      - marking:1.3
      - marking:1.11
    repeat: [criminal:264.2:1]
