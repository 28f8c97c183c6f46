code: admin
chapter: 12
number: '12.23'
title: Нарушение правил перевозки людей
searchTerms: [перевозка пассажиров, перевозка людей, перевозка детей]
related: [admin:12.6, admin:12.31.1, admin:11.23]
parts:
  - label: '1'
    title: Нарушение правил перевозки людей
    summary: Нарушены правила перевозки людей, кроме случаев из ч. 2–6.
    searchTerms:
      - лишний пассажир
      - перегруз пассажиров
      - четверо на заднем сиденье
      - пассажиров больше чем мест
      - шестеро в машине
      - ехал с открытой дверью
      - высадил пассажира на ходу
      - стоячие в междугороднем автобусе
      - пассажир на мотоцикле без стажа
      - переполненная маршрутка
      - взрослый на коленях
      - катал на тюбинге за машиной
      - пассажир высунулся из люка
      - пять человек на заднем сиденье
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 500, maxRubles: 500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces:
      - clause:22.1
      - clause:22.2
      - clause:22.2(1)
      - clause:22.3
      - clause:22.4
      - clause:22.5
      - clause:22.7
      - clause:22.8
      - admission:4
  - label: '2'
    title: Перевозка людей вне кабины, в прицепе или кузове
    summary: |-
      Людей везли:
      - вне кабины автомобиля (если ПДД этого не разрешают), трактора или другой самоходной машины;
      - на грузовом прицепе или в прицепе-даче;
      - в кузове грузового мотоцикла;
      - на мотоцикле вне мест для сидения, предусмотренных конструкцией.
    searchTerms:
      - люди в кузове
      - пассажир в прицепе
      - человек в багажнике
      - пассажир на крыше
      - катал на капоте
      - люди в доме на колёсах
      - люди в кузове пикапа
      - пассажир на баке мотоцикла
      - везли в тракторной телеге
      - пассажир в ковше
      - на подножке
      - пассажир в багажнике
      - рабочие в кузове грузовика
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:22.8]
  - label: '3'
    title: Нарушение правил перевозки детей, в том числе без автокресла
    summary: Нарушены требования ПДД к перевозке детей.
    searchTerms:
      - детское кресло
      - ребёнок без кресла
      - без автокресла
      - ребёнок не пристёгнут
      - без бустера
      - ребёнок на руках
      - ребёнок на переднем сиденье
      - нет ДУУ
      - без детского удерживающего устройства
      - автолюлька
      - адаптер ремня
      - ФЭСТ
      - бескаркасное кресло
      - такси без детского кресла
      - ребёнок на мотоцикле
      - кресло не по росту
      - младенец на коленях
      - дети без кресел
      - неправильная перевозка ребёнка
      - детское сиденье
      - перевозка ребёнка без кресла
      - штраф за детское кресло
      - детское
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
      - subject: official
        subjectNote: а также самозанятые при работе в такси
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 50000, maxRubles: 50000 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 200000, maxRubles: 200000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:22.2, clause:22.3, clause:22.6, clause:22.9]
  - label: '4'
    title: 'Группа детей: неподходящий автобус, водитель, нет документов'
    summary: |-
      Организованная перевозка группы детей автобусом шла с одним из нарушений правил такой перевозки:
      - автобус или водитель не отвечает их требованиям;
      - нет договора фрахтования, когда он нужен;
      - нет программы маршрута;
      - нет списка детей или списка назначенных сопровождающих.
    searchTerms:
      - организованная перевозка детей
      - нет списка детей
      - нет договора фрахтования
      - детский автобус без документов
      - нет списка сопровождающих
      - школьный автобус нарушение
      - водитель детского автобуса без стажа
      - экскурсия школьников без документов
      - нет программы маршрута
      - автобус не годится для детей
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 3000, maxRubles: 3000 }
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 25000, maxRubles: 25000 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 100000, maxRubles: 100000 }
    jurisdiction: police
    jurisdictionNote: Дело может рассмотреть и Ространснадзор (ст. 23.36).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: true
    enforces: [clause:22.6]
  - label: '5'
    title: Нарушение правил ночной перевозки группы детей
    summary: >-
      Нарушены требования к перевозке в ночное время, которые содержат правила организованной перевозки группы детей
      автобусами.
    searchTerms:
      - перевозка детей ночью
      - детский автобус ночью
      - везли школьников ночью
      - группа детей после 23
      - ночная поездка с детьми
      - ночной рейс с группой детей
      - спортивная команда детей ночью
      - ночная экскурсия школьников
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
          - penalties:
              - { kind: deprivation, minMonths: 4, maxMonths: 6 }
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 50000, maxRubles: 50000 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 200000, maxRubles: 200000 }
    jurisdiction: both
    jurisdictionNote: Рассматривает полиция, но она может передать дело судье (ч. 2 ст. 23.1).
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: true
    enforces: [clause:22.6]
  - label: '6'
    title: Прочие нарушения при перевозке группы детей
    summary: Нарушены правила организованной перевозки группы детей автобусами, кроме случаев из ч. 4 и 5.
    searchTerms:
      - не уведомили ГИБДД о перевозке
      - перевозка детей без уведомления
      - дети в автобусе без сопровождающих
      - колонна с детьми без сопровождения
      - нет медработника с детьми
      - штраф организатору детской поездки
      - посторонние в детском автобусе
      - не подали заявку на сопровождение
    sanctions:
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 25000, maxRubles: 25000 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 100000, maxRubles: 100000 }
    jurisdiction: police
    jurisdictionNote: Дело может рассмотреть и Ространснадзор (ст. 23.36).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: true
    enforces: [clause:22.6]
notes:
  - label: '1'
    summary: Индивидуальные предприниматели отвечают по этой статье наравне с юридическими лицами.
  - label: '2'
    summary: >-
      Самозанятый (плательщик налога на профессиональный доход), который совершил нарушение из ч. 3 во время работы в
      легковом такси, отвечает как должностное лицо.
