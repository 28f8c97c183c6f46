code: admin
chapter: 12
number: '12.25'
title: Отказ остановиться или предоставить ТС
searchTerms: [требование об остановке, неостановка, не подчинился требованию остановиться]
related: [admin:19.3, admin:12.21.1, admin:4.6]
parts:
  - label: '1'
    title: Отказ предоставить ТС полиции
    summary: >-
      Не выполнено требование предоставить ТС сотрудникам полиции или другим лицам, которым закон даёт право им
      воспользоваться.
    searchTerms:
      - не дал машину полиции
      - отказался предоставить автомобиль
      - не отдал машину для погони
      - отказался везти пострадавшего
      - не дал машину врачу
      - отказ предоставить транспорт
      - полиция просит машину
      - не предоставил машину медикам
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 500, maxRubles: 500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:2.3.3]
  - label: '2'
    title: Невыполнение требования об остановке
    summary: >-
      Водитель не остановился по законному требованию сотрудника полиции, должностного лица таможни или федерального
      транспортного надзора. Случаи из ч. 12 ст. 12.21.1 сюда не входят.
    searchTerms:
      - не остановился по требованию
      - не остановился инспектору
      - уехал от ДПС
      - убегал от ГАИ
      - погоня
      - проигнорировал жезл
      - проехал мимо инспектора
      - не остановился на посту
      - скрывался от полиции
      - удирал от гаишников
      - не остановился на палку
      - уходил от преследования
      - не остановился по громкой связи
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 7000, maxRubles: 10000 }
    jurisdiction: police
    jurisdictionNote: Дело могут рассмотреть также Ространснадзор (ст. 23.36) и таможня (ст. 23.8).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:2.1.1(2), clause:2.2.1, clause:2.2.2, clause:2.4, clause:6.11, sign:7.14.1, sign:7.14.2]
    repeat: [admin:12.25:4]
  - label: '3'
    title: Невыполнение требования ВАИ об остановке
    summary: >-
      Водитель не остановился по законному требованию должностного лица военной автомобильной инспекции. Это относится к
      ТС Вооружённых Сил, войск национальной гвардии и спасательных воинских формирований органа, который отвечает за
      гражданскую оборону.
    searchTerms:
      - не остановился ВАИ
      - военная автоинспекция
      - военная машина не остановилась
      - уехал от ВАИ
      - водитель-военнослужащий не остановился
      - машина Росгвардии не остановилась
      - требование военного инспектора
      - армейский грузовик не остановился
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 500, maxRubles: 800 }
    jurisdiction: other
    jurisdictionNote: Рассматривает военная автомобильная инспекция (ст. 23.77).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:2.4, clause:6.11]
  - label: '4'
    title: Повторное невыполнение требования об остановке
    summary: >-
      Повторно совершено нарушение из ч. 2: водитель не остановился по требованию полиции, таможни или транспортного
      надзора.
    searchTerms:
      - повторно не остановился
      - второй раз уехал от ДПС
      - повторная погоня
      - лишение за неостановку
      - опять не остановился инспектору
      - повторная неостановка
      - снова убегал от полиции
      - повторно проигнорировал жезл
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 10000, maxRubles: 10000 }
          - penalties:
              - { kind: deprivation, minMonths: 4, maxMonths: 6 }
    jurisdiction: both
    jurisdictionNote: Рассматривает полиция, Ространснадзор или таможня. Дело могут передать судье (ч. 2 ст. 23.1).
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: false
    enforces: [clause:2.1.1(2), clause:2.2.1, clause:2.2.2, clause:2.4, clause:6.11, sign:7.14.1, sign:7.14.2]
