code: admin
chapter: 12
number: '12.29'
title: Нарушение ПДД пешеходом, пассажиром или велосипедистом
searchTerms: [нарушение не водителем, пешеход нарушил]
related: [admin:12.30, admin:12.18, admin:12.6]
parts:
  - label: '1'
    title: Нарушение ПДД пешеходом или пассажиром
    summary: Пешеход или пассажир ТС нарушил ПДД.
    searchTerms:
      - штраф пешеходу
      - переход в неположенном месте
      - перебежал дорогу
      - пешеход на красный
      - перешёл не по зебре
      - шёл по проезжей части
      - пешеход без светоотражателей
      - пешеход без фликера
      - штраф пассажиру
      - пассажир не пристегнулся
      - штраф пассажиру за ремень
      - пассажир высунулся из окна
      - перелез через ограждение
      - пьяный пешеход
      - пешеход на магистрали
      - переход на красный
      - переходил дорогу вне перехода
      - пешеход идёт посередине дороги
      - пешеход переходит где попало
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
      - clause:4.1
      - clause:4.2
      - clause:4.3
      - clause:4.4
      - clause:4.5
      - clause:4.6
      - clause:4.7
      - clause:4.8
      - clause:5.1
      - clause:5.2
      - clause:6.5
      - clause:6.10
      - clause:6.14
      - clause:6.15
      - clause:16.1
      - clause:17.1
      - sign:3.10
  - label: '2'
    title: Нарушение ПДД велосипедистом, возчиком, иным участником
    summary: >-
      ПДД нарушил велосипедист, возчик или другой непосредственный участник движения. Пешеходы и пассажиры (ч. 1), а
      также водители ТС сюда не относятся.
    searchTerms:
      - штраф велосипедисту
      - велосипед
      - электросамокат
      - штраф самокатчику
      - СИМ нарушение
      - на велосипеде по зебре
      - не спешился на переходе
      - вдвоём на самокате
      - велосипедист на красный
      - курьер на электровелосипеде
      - моноколесо
      - гироскутер
      - гужевая повозка нарушила
      - всадник на дороге
      - кикшеринг
      - велосипедист по тротуару
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 800, maxRubles: 800 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      - clause:6.5
      - clause:6.10
      - clause:6.14
      - clause:16.1
      - clause:19.1
      - clause:24.1
      - clause:24.2
      - clause:24.2(1)
      - clause:24.5
      - clause:24.6
      - clause:24.6(1)
      - clause:24.8
      - clause:24.9
      - clause:24.10
      - clause:24.11
      - clause:25.2
      - clause:25.3
      - clause:25.4
      - clause:25.5
      - clause:25.6
      - admission:6
      - admission:7
      - sign:3.8
      - sign:3.9
      - sign:3.10
      - sign:3.35
  - label: '3'
    title: Нарушение ПДД нетрезвым велосипедистом или возчиком
    summary: Велосипедист, возчик или другой участник движения из ч. 2 нарушил ПДД в состоянии опьянения.
    searchTerms:
      - пьяный велосипедист
      - пьяный на велосипеде
      - пьяный на самокате
      - пьяный на электросамокате
      - нетрезвый самокатчик
      - пьяный на лошади
      - пьяный возчик
      - выпил и сел на велик
      - пьяный на СИМ
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:2.7]
