code: admin
chapter: 12
number: '12.5'
title: Управление неисправным или незаконно оборудованным ТС
searchTerms: [неисправная машина, техническое состояние, эксплуатация запрещена, неисправности]
related: [admin:12.4, admin:12.31, admin:8.23, admin:11.23, admin:27.13]
parts:
  - label: '1'
    title: Неисправности, с которыми эксплуатация запрещена
    summary: >-
      Водитель управлял ТС с неисправностью или при условии, с которыми Основные положения запрещают эксплуатацию.
      Неисправности и условия из ч. 1.1–7 сюда не входят.
    searchTerms:
      - езда с неисправностью
      - лысая резина
      - резина не по сезону
      - летняя резина зимой
      - шипы летом
      - разные шины на оси
      - не горит фара
      - не работают стоп-сигналы
      - ксенон
      - светодиодные лампы в фарах
      - переделка конструкции
      - тюнинг
      - ГБО без регистрации
      - кенгурятник
      - шторки на окнах
      - каркасные сетки
      - не работают дворники
      - нет зеркала
      - нет знака начинающий водитель
      - не работает ручник
      - разбитая фара
      - заниженная подвеска
      - силовой бампер
      - тонированные фары
      - внесение изменений в конструкцию
      - неисправность
      - трещина на лобовом стекле
      - езда без бампера
      - без брызговиков
      - одна фара не горит
      - не работают поворотники
      - ксенон в галогенных фарах
      - закрашенные задние фонари
      - колхозный ксенон
      - занизил подвеску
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
      - clause:2.3.1
      - admission:4.1
      - admission:8
      - admission:11
      - fault:1.5
      - fault:1.9
      - fault:3.1
      - fault:3.2
      - fault:3.3
      - fault:3.4
      - fault:3.5
      - fault:3.6
      - fault:3.7
      - fault:3.8
      - fault:3.9
      - fault:3.10
      - fault:3.11
      - fault:4.1
      - fault:4.2
      - fault:4.4
      - fault:4.5
      - fault:4.6
      - fault:5.1
      - fault:5.2
      - fault:5.3
      - fault:5.4
      - fault:5.5
      - fault:5.6
      - fault:5.7
      - fault:5.8
      - fault:5.9
      - fault:5.10
      - fault:5.11
      - fault:6.1
      - fault:7.1
      - fault:7.2
      - fault:8.1
      - fault:8.2
      - fault:8.3
      - fault:8.4
      - fault:8.5
      - fault:9.1
      - fault:9.2
      - fault:9.3
      - fault:9.5
      - fault:9.6
      - fault:9.8
      - fault:9.9
      - fault:9.10
      - fault:9.11
      - fault:9.12
      - fault:9.13
      - fault:9.14
      - fault:9.15
      - fault:9.16
      - fault:9.18
      - fault:9.19
      - fault:9.20
      - fault:9.21
      - fault:9.22
      - fault:9.23
      - fault:10.2
      - fault:10.3
      - fault:10.4
  - label: '1.1'
    title: Управление без диагностической карты
    summary: >-
      Водитель управлял ТС, на которое в установленном порядке не оформлена диагностическая карта о допуске к дорожному
      движению.
    searchTerms:
      - без техосмотра
      - нет техосмотра
      - просрочен техосмотр
      - не прошёл ТО
      - нет диагностической карты
      - диагностическая карта просрочена
      - закончился техосмотр
      - нет талона ТО
      - штраф за техосмотр
      - такси без техосмотра
      - грузовик без техосмотра
      - техосмотр
      - диагностическая карта
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2000, maxRubles: 2000 }
    exemption: Повторно в течение 24 часов с первого выявления не наказывают (примечание).
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [admission:11]
  - label: '2'
    title: Неисправные тормоза, рулевое управление или сцепка
    summary: >-
      Водитель управлял ТС, зная о неисправности тормозной системы (кроме стояночного тормоза), рулевого управления или
      сцепного устройства в составе поезда.
    searchTerms:
      - не работают тормоза
      - без тормозов
      - неисправные тормоза
      - течёт тормозная жидкость
      - люфт руля
      - неисправно рулевое
      - сломана сцепка
      - неисправный фаркоп
      - не работает гидроусилитель
      - отказали тормоза
      - неисправна АБС
      - педаль тормоза проваливается
      - руль заклинивает
      - руль закусывает
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 500, maxRubles: 500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    removal: true
    detention: true
    enforces:
      - clause:2.3.1
      - admission:11
      - fault:1.1
      - fault:1.2
      - fault:1.3
      - fault:1.4
      - fault:1.5
      - fault:1.6
      - fault:1.7
      - fault:1.8
      - fault:1.10
      - fault:1.11
      - fault:2.1
      - fault:2.2
      - fault:2.3
      - fault:2.4
      - fault:2.5
      - fault:2.6
      - fault:6.1
      - fault:6.2
      - fault:6.3
      - fault:6.4
      - fault:6.5
  - label: '3'
    title: Езда с красными или недопустимыми огнями спереди
    summary: |-
      Водитель управлял ТС, на передней части которого стоят:
      - световые приборы с красными огнями или красные световозвращатели;
      - либо световые приборы, у которых и цвет огней, и режим работы не отвечают Основным положениям.
    searchTerms:
      - красные огни спереди
      - красная подсветка спереди
      - стробоскопы
      - лишение за ксенон
      - красные фары
      - синие огни спереди
      - цветные габариты
      - красные катафоты спереди
      - мигающие фары
      - вспышки в решётке
      - ФСО вспышки
      - красные ангельские глазки
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: deprivation, minMonths: 6, maxMonths: 12 }
              - { kind: confiscation, item: приборов и приспособлений }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [fault:3.1, fault:3.7]
  - label: '3.1'
    title: 'Тонировка: стёкла пропускают мало света'
    summary: >-
      Водитель управлял ТС со стёклами, светопропускание которых не отвечает Основным положениям. Это относится и к
      стёклам с прозрачной цветной плёнкой.
    searchTerms:
      - тонировка
      - тонер
      - тонированные стёкла
      - тонировка передних стёкол
      - тонировка лобового
      - затонирован в круг
      - плёнка на стёклах
      - тёмные стёкла
      - атермальная плёнка
      - хамелеон на лобовом
      - съёмная тонировка
      - бункер
      - светопропускание
      - замер тонировки
      - тауметр
      - тонировка передней полусферы
      - наглухо тонированный
      - тонировка боковых стёкол
      - глухая тонировка
      - светопропускание стёкол ниже нормы
      - сетки на передних стёклах
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 500, maxRubles: 500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [fault:4.3]
  - label: '4'
    title: Езда со спецсигналами, установленными без разрешения
    summary: >-
      Водитель управлял ТС, на котором без разрешения стоят устройства специальных световых или звуковых сигналов.
      Охранная сигнализация к ним не относится.
    searchTerms:
      - мигалка без разрешения
      - крякалка
      - ездит с мигалкой
      - СГУ без разрешения
      - незаконные спецсигналы
      - синее ведёрко
      - сирена на машине
      - люстра на крыше
      - маячок без разрешения
      - незаконная мигалка
      - ездит с мигалкой под решёткой
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: deprivation, minMonths: 12, maxMonths: 18 }
              - { kind: confiscation, item: устройств }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [admission:11, admission:18, fault:9.7]
  - label: '4.1'
    title: Езда с незаконным фонарём такси или знаком «Инвалид»
    summary: >-
      Водитель управлял ТС с незаконно установленным фонарём легкового такси или опознавательным знаком «Инвалид».
    searchTerms:
      - незаконный знак инвалид
      - знак инвалид без документов
      - липовый инвалид
      - наклейка инвалид без инвалидности
      - ездит со знаком инвалид
      - шашка на крыше
      - фонарь такси без разрешения
      - плафон такси
      - гребешок такси
      - лжеинвалид
      - знак инвалид без инвалидности
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
              - { kind: confiscation, item: предмета правонарушения }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [admission:8, admission:11]
  - label: '5'
    title: Включение незаконных спецсигналов в движении
    summary: >-
      Во время движения использовались специальные световые или звуковые сигналы, установленные без разрешения. Охранная
      сигнализация к ним не относится.
    searchTerms:
      - включил мигалку
      - крякал в потоке
      - ехал с включённой сиреной
      - использовал крякалку
      - использование спецсигналов
      - разгонял поток крякалкой
      - включил СГУ
      - ехал с включённым маячком
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: deprivation, minMonths: 18, maxMonths: 24 }
              - { kind: confiscation, item: устройств }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [admission:11, admission:18, fault:9.7]
  - label: '6'
    title: Езда с незаконной раскраской оперативных служб
    summary: >-
      Водитель управлял ТС, на которое снаружи незаконно нанесена специальная цветографическая схема оперативных служб.
    searchTerms:
      - машина под полицию
      - раскраска ДПС
      - ездит в полицейской раскраске
      - фальшивая скорая
      - спецраскраска
      - цветографическая схема
      - синие полосы на кузове
      - поддельная патрульная машина
      - надпись полиция на машине
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: deprivation, minMonths: 12, maxMonths: 18 }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [admission:11, fault:9.7]
  - label: '7'
    title: Езда с незаконной раскраской такси
    summary: Водитель управлял ТС с незаконно нанесённой цветографической схемой легкового такси.
    searchTerms:
      - шашечки без разрешения
      - раскраска такси
      - ездит с шашечками
      - машина под такси
      - шашки на кузове
      - наклейки такси без лицензии
      - цветография такси
      - пояс такси на дверях
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [admission:11]
notes:
  - label: ''
    summary: >-
      Если нарушение из ч. 1.1 выявили снова в течение 24 часов после первого выявления, за второй и следующие случаи не
      наказывают.
