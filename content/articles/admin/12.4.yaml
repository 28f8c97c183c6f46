code: admin
chapter: 12
number: '12.4'
title: Незаконная установка спецсигналов, огней, схем и знаков
searchTerms: [установка спецсигналов, незаконное оборудование машины, нанесение цветографических схем]
related: [admin:12.5, admin:12.31]
parts:
  - label: '1'
    title: Установка спереди красных или недопустимых огней
    summary: |-
      На передней части ТС установлены:
      - световые приборы с красными огнями или красные световозвращатели;
      - либо световые приборы, у которых и цвет огней, и режим работы не отвечают Основным положениям.
    searchTerms:
      - установил красные огни спереди
      - поставил красную подсветку
      - установка стробоскопов
      - поставил красные катафоты спереди
      - установка цветных ламп
      - поставил красные ангельские глазки
      - установка нештатных световых приборов
      - смонтировал вспышки в решётку
    sanctions:
      - subject: citizen
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 3000, maxRubles: 3000 }
              - { kind: confiscation, item: приборов и приспособлений }
      - subject: official
        subjectNote: ответственные за эксплуатацию ТС
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 15000, maxRubles: 20000 }
              - { kind: confiscation, item: приборов и приспособлений }
      - subject: legalEntity
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 400000, maxRubles: 500000 }
              - { kind: confiscation, item: приборов и приспособлений }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [fault:3.1, fault:3.7]
  - label: '2'
    title: Установка спецсигналов, фонаря такси или знака «Инвалид»
    summary: |-
      На ТС установлены:
      - устройства специальных световых или звуковых сигналов без разрешения (охранная сигнализация не в счёт);
      - либо незаконно — фонарь легкового такси или опознавательный знак «Инвалид».
    searchTerms:
      - установил мигалку
      - поставил крякалку
      - установка СГУ
      - поставил сирену
      - установил фонарь такси
      - поставил шашку на крышу
      - наклеил знак инвалид
      - установка проблескового маячка
      - установка знака инвалид
      - незаконная установка мигалки
      - незаконная установка знака инвалид
      - прилепил шашечки такси
      - шашечки на крыше
      - повесил знак инвалид без инвалидности
      - купил наклейку инвалид
    sanctions:
      - subject: citizen
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
              - { kind: confiscation, item: предмета правонарушения }
      - subject: official
        subjectNote: ответственные за эксплуатацию ТС
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 20000, maxRubles: 20000 }
              - { kind: confiscation, item: предмета правонарушения }
      - subject: legalEntity
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 500000, maxRubles: 500000 }
              - { kind: confiscation, item: предмета правонарушения }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [admission:8, admission:11, admission:18, fault:9.7]
  - label: '3'
    title: Нанесение раскраски оперативных служб или такси
    summary: >-
      На ТС снаружи незаконно нанесена специальная цветографическая схема оперативных служб или схема легкового такси.
    searchTerms:
      - раскрасил под полицию
      - оклеил под ДПС
      - нанёс шашечки
      - оклейка под такси
      - покрасил под скорую
      - наклеил надпись полиция
      - нанесение спецраскраски
      - нанёс цветографию
    sanctions:
      - subject: citizen
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
      - subject: official
        subjectNote: ответственные за эксплуатацию ТС
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 20000, maxRubles: 20000 }
      - subject: legalEntity
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 500000, maxRubles: 500000 }
    jurisdiction: both
    jurisdictionNote: Дело о схеме такси рассматривает судья, о схеме оперативных служб — полиция.
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: false
    enforces: [admission:11, fault:9.7]
