code: admin
chapter: 12
number: '12.31.1'
title: Нарушение требований безопасности перевозок
searchTerms: [безопасность перевозок, нарушения перевозчика, обязанности автопарка]
related: [admin:11.23, admin:12.31, admin:12.32, admin:12.3, admin:2.4]
parts:
  - label: '1'
    title: Перевозки с нарушением требований к квалификации работников
    summary: >-
      Пассажиров, багаж или грузы перевозили автомобилями или городским наземным электротранспортом, не соблюдая
      профессиональные и квалификационные требования к работникам.
    searchTerms:
      - квалификация работников перевозчика
      - нет ответственного за БДД
      - механик без диплома
      - диспетчер без обучения
      - специалист БДД не аттестован
      - контролёр без квалификации
      - профтребования к водителям
      - неаттестованный персонал автопарка
    sanctions:
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 20000, maxRubles: 20000 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 100000, maxRubles: 100000 }
    jurisdiction: police
    jurisdictionNote: >-
      Рассматривает полиция или Ространснадзор (ст. 23.36). Дела о легковых такси — региональный орган контроля (ст.
      23.36.1).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
  - label: '2'
    title: Перевозки без предрейсового или послерейсового медосмотра
    summary: >-
      Пассажиров, багаж или грузы перевозили автомобилями или городским наземным электротранспортом, нарушив требования
      о медицинских осмотрах водителей до и после рейса.
    searchTerms:
      - без предрейсового медосмотра
      - нет отметки медика
      - нет штампа врача в путёвке
      - предрейсовый осмотр
      - послерейсовый медосмотр
      - не прошёл медика перед рейсом
      - путевой лист без медосмотра
      - таксист без медосмотра
      - липовая отметка медосмотра
    sanctions:
      - subject: citizen
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 3000, maxRubles: 3000 }
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 30000, maxRubles: 30000 }
    jurisdiction: police
    jurisdictionNote: >-
      Рассматривает полиция или Ространснадзор (ст. 23.36). Дела о легковых такси — региональный орган контроля (ст.
      23.36.1).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
  - label: '3'
    title: Перевозки без предрейсового технического контроля
    summary: >-
      Пассажиров, багаж или грузы перевозили автомобилями или городским наземным электротранспортом, нарушив требования
      о проверке технического состояния ТС перед рейсом.
    searchTerms:
      - нет отметки механика
      - без предрейсового техконтроля
      - нет штампа механика в путёвке
      - не прошёл механика
      - предрейсовый контроль
      - путевой лист без техконтроля
      - машину не осмотрели перед рейсом
      - нет подписи контролёра
    sanctions:
      - subject: citizen
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 3000, maxRubles: 3000 }
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 30000, maxRubles: 30000 }
    jurisdiction: police
    jurisdictionNote: >-
      Рассматривает полиция или Ространснадзор (ст. 23.36). Дела о легковых такси — региональный орган контроля (ст.
      23.36.1).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
  - label: '4'
    title: Нарушение требований к перевозкам в особых условиях
    summary: >-
      Пассажиров или грузы перевозили автомобилями или городским наземным электротранспортом, нарушив требования к
      перевозкам в особых условиях из правил обеспечения безопасности перевозок.
    searchTerms:
      - перевозка в особых условиях
      - перевозка по зимнику
      - ледовая переправа нарушение
      - горный маршрут нарушение
      - перевозка по бездорожью
      - паромная переправа с пассажирами
      - автобус на серпантине
      - рейс в сложных условиях
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2500, maxRubles: 2500 }
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 20000, maxRubles: 20000 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 100000, maxRubles: 100000 }
    jurisdiction: police
    jurisdictionNote: >-
      Рассматривает полиция или Ространснадзор (ст. 23.36). Дела о легковых такси — региональный орган контроля (ст.
      23.36.1).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
  - label: '5'
    title: Допуск водителей к работе без инструктажа
    summary: >-
      Пассажиров или грузы перевозили автомобилями или городским наземным электротранспортом, допустив к работе
      водителей, которые не прошли инструктажи, требуемые правилами обеспечения безопасности перевозок.
    searchTerms:
      - водитель без инструктажа
      - не провели инструктаж
      - нет журнала инструктажей
      - вводный инструктаж водителя
      - сезонный инструктаж
      - предрейсовый инструктаж
      - допуск без инструктажа БДД
      - не расписался за инструктаж
    sanctions:
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 10000, maxRubles: 10000 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 30000, maxRubles: 30000 }
    jurisdiction: police
    jurisdictionNote: >-
      Рассматривает полиция или Ространснадзор (ст. 23.36). Дела о легковых такси — региональный орган контроля (ст.
      23.36.1).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
  - label: '6'
    title: Прочие нарушения правил безопасности перевозок
    summary: >-
      Пассажиров или грузы перевозили автомобилями или городским наземным электротранспортом с иным нарушением правил
      обеспечения безопасности перевозок. Сюда не входят случаи из ч. 1–5, а также из ст. 11.15.1, 11.23, 12.21.1 и
      12.21.5.
    searchTerms:
      - прочие нарушения перевозчика
      - правила обеспечения безопасности перевозок
      - нарушение БДД в организации
      - нет учёта ДТП у перевозчика
      - не проводится ТО автопарка
      - водитель без стажировки
      - нарушения при проверке автопредприятия
      - нет плана мероприятий БДД
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1500, maxRubles: 1500 }
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 10000, maxRubles: 10000 }
      - subject: legalEntity
        subjectNote: а также ИП
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 25000, maxRubles: 25000 }
    jurisdiction: police
    jurisdictionNote: >-
      Рассматривает полиция или Ространснадзор (ст. 23.36). Дела о легковых такси — региональный орган контроля (ст.
      23.36.1).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
notes:
  - label: ''
    summary: Индивидуальные предприниматели отвечают по этой статье наравне с юридическими лицами.
