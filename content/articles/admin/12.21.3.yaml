code: admin
chapter: 12
number: '12.21.3'
title: Неоплата проезда ТС тяжелее 12 т («Платон»)
searchTerms: [Платон, система Платон, плата с большегрузов]
related: [admin:12.21.4, admin:12.21.1, admin:2.6.1]
parts:
  - label: '1'
    title: Движение ТС тяжелее 12 т без оплаты в «Платоне»
    summary: >-
      ТС с разрешённой максимальной массой свыше 12 т ехало по федеральной дороге общего пользования, а обязательная
      плата за вред дороге не внесена.
    searchTerms:
      - Платон
      - не оплатил Платон
      - без Платона
      - выключил бортовое устройство
      - нет маршрутной карты
      - фура без оплаты федеральной трассы
      - рамка Платона
      - двенадцатитонник без оплаты
      - закончились деньги на Платоне
    sanctions:
      - subject: driver
        subjectNote: если ТС принадлежит иностранному перевозчику
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
      - subject: owner
        subjectNote: кроме ТС иностранных перевозчиков
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
      - subject: legalEntity
        subjectNote: собственники или владельцы ТС, кроме иностранных перевозчиков
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
    jurisdiction: other
    jurisdictionNote: Рассматривает Ространснадзор (ст. 23.36).
    limitation: [{ count: 1, unit: years }]
    discountExcluded: false
    repeat: [admin:12.21.3:2]
  - label: '2'
    title: Повторное движение без оплаты в «Платоне»
    summary: 'Повторно совершено нарушение из ч. 1: ТС тяжелее 12 т ехало по федеральной дороге без обязательной платы.'
    searchTerms:
      - повторно без Платона
      - второй штраф Платон
      - опять не оплатил Платон
      - повторная неоплата Платона
      - повторно без маршрутной карты
      - снова выключил бортовое устройство
      - повтор по Платону
      - второй раз без Платона
    sanctions:
      - subject: driver
        subjectNote: если ТС принадлежит иностранному перевозчику
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 10000, maxRubles: 10000 }
      - subject: owner
        subjectNote: кроме ТС иностранных перевозчиков
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 10000, maxRubles: 10000 }
      - subject: legalEntity
        subjectNote: собственники или владельцы ТС, кроме иностранных перевозчиков
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 10000, maxRubles: 10000 }
    jurisdiction: other
    jurisdictionNote: Рассматривает Ространснадзор (ст. 23.36).
    limitation: [{ count: 1, unit: years }]
    discountExcluded: false
notes:
  - label: '1'
    summary: |-
      Того, кто совершил нарушение из ч. 1 или 2 при въезде в Россию, освобождают от ответственности, если к рассмотрению дела выполнены оба условия:
      - после пересечения границы ТС прошло без оплаты не больше 50 км;
      - плата внесена в установленном порядке.
  - label: '2'
    summary: >-
      Если автоматическая камера зафиксировала нарушение из ч. 1 или 2 на одном и том же ТС два раза или больше за сутки
      после первой фиксации, собственника (владельца) за второй и следующие случаи в эти сутки не наказывают.
