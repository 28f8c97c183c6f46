code: admin
chapter: 19
number: '19.3'
title: Неповиновение законному требованию сотрудника
searchTerms: [неповиновение, неподчинение, сопротивление]
related: [admin:12.25, admin:27.3, admin:27.5, admin:3.9, admin:3.13]
parts:
  - label: '1'
    title: Неповиновение сотруднику полиции
    summary: |-
      Человек не подчинился законному распоряжению или требованию того, кто охраняет общественный порядок и обеспечивает общественную безопасность, либо мешал ему исполнять служебные обязанности. Норма защищает:
      - сотрудников полиции и войск национальной гвардии;
      - военнослужащих;
      - сотрудников органов и учреждений уголовно-исполнительной системы.
    searchTerms:
      - неповиновение полиции
      - не подчинился инспектору
      - отказался выйти из машины
      - закрылся в машине
      - не выполнил законное требование
      - отказался передать документы
      - сопротивлялся при задержании
      - не снял тонировку по требованию
      - арест за тонировку
      - требование об устранении тонировки
      - мешал инспектору
      - хватал за форму
      - пытался убежать от сотрудника
      - 15 суток за неповиновение
      - неповиновение
      - не выходит из машины
      - не открывает дверь инспектору
      - заперся в машине от инспектора
      - отказался показывать документы инспектору
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2000, maxRubles: 4000 }
          - penalties:
              - { kind: arrest, maxDays: 15 }
          - penalties:
              - { kind: compulsoryWork, minHours: 40, maxHours: 120 }
    jurisdiction: court
    jurisdictionNote: Рассматривает судья районного суда (ч. 3 ст. 23.1).
    limitation: [{ count: 90, unit: days }]
    discountExcluded: true
  - label: '1.1'
    title: Неповиновение сотруднику миграционного контроля
    summary: >-
      Человек не подчинился законному распоряжению или требованию должностного лица органов внутренних дел, которое
      осуществляет контроль и надзор в сфере миграции, либо мешал ему исполнять служебные обязанности.
    searchTerms:
      - неповиновение миграционной службе
      - не подчинился миграционному инспектору
      - мешал миграционной проверке
      - неповиновение ФМС
      - сопротивление на миграционном рейде
      - не пустил миграционную полицию
      - отказ сотруднику по вопросам миграции
      - препятствовал миграционному контролю
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2000, maxRubles: 4000 }
          - penalties:
              - { kind: arrest, maxDays: 15 }
          - penalties:
              - { kind: compulsoryWork, minHours: 40, maxHours: 120 }
    jurisdiction: court
    jurisdictionNote: Рассматривает судья районного суда (ч. 3 ст. 23.1).
    limitation: [{ count: 90, unit: days }]
    discountExcluded: true
  - label: '2'
    title: Неповиновение охране колонии, СИЗО или конвою
    summary: |-
      Гражданин не подчинился законному распоряжению или требованию сотрудника уголовно-исполнительной системы, следственного изолятора, военнослужащего или другого лица, когда те:
      - обеспечивали безопасность и охрану учреждений этой системы или следственных изоляторов;
      - поддерживали в них режим;
      - охраняли или конвоировали осуждённых, подозреваемых или обвиняемых.
      Норма не касается тех, кто отбывает лишение свободы, и подозреваемых или обвиняемых под стражей.
    searchTerms:
      - неповиновение ФСИН
      - не подчинился конвою
      - неповиновение в СИЗО
      - не подчинился охране колонии
      - мешал конвоированию
      - неповиновение на режимной территории
      - посетитель колонии не подчинился
      - неповиновение сотруднику УИС
    sanctions:
      - subject: citizen
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2000, maxRubles: 4000 }
          - penalties:
              - { kind: arrest, maxDays: 15 }
          - penalties:
              - { kind: compulsoryWork, minHours: 40, maxHours: 120 }
    jurisdiction: other
    jurisdictionNote: >-
      Рассматривают органы и учреждения уголовно-исполнительной системы или следственные изоляторы (ст. 23.4). Они могут
      передать дело судье.
    limitation: [{ count: 60, unit: days }, { count: 90, unit: days, body: court }]
    discountExcluded: true
  - label: '4'
    title: Неповиновение сотруднику ФСБ
    summary: >-
      Не выполнено законное распоряжение или требование сотрудника органов ФСБ, который исполнял служебные обязанности,
      либо ему мешали их исполнять. Случаи из ч. 2 сюда не входят.
    searchTerms:
      - неповиновение ФСБ
      - не подчинился сотруднику ФСБ
      - мешал ФСБ
      - сопротивление ФСБ
      - не выполнил требование ФСБ
      - не пустил сотрудников ФСБ
      - препятствовал службе безопасности
      - неподчинение фээсбэшнику
    sanctions:
      - subject: citizen
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2000, maxRubles: 4000 }
          - penalties:
              - { kind: arrest, maxDays: 15 }
          - penalties:
              - { kind: compulsoryWork, minHours: 40, maxHours: 120 }
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 10000 }
      - subject: legalEntity
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 30000, maxRubles: 70000 }
    jurisdiction: court
    jurisdictionNote: Рассматривает судья районного суда (ч. 3 ст. 23.1).
    limitation: [{ count: 90, unit: days }]
    discountExcluded: true
  - label: '5'
    title: Неповиновение сотруднику государственной охраны
    summary: >-
      Не выполнено законное распоряжение или требование сотрудника органов государственной охраны, который осуществлял
      такую охрану или поддерживал общественный порядок, либо ему мешали исполнять служебные обязанности.
    searchTerms:
      - неповиновение ФСО
      - не подчинился сотруднику ФСО
      - мешал ФСО
      - сопротивление госохране
      - не выполнил требование ФСО
      - прорвался через оцепление ФСО
      - препятствовал государственной охране
      - неподчинение охране первых лиц
    sanctions:
      - subject: citizen
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2000, maxRubles: 4000 }
          - penalties:
              - { kind: arrest, maxDays: 15 }
          - penalties:
              - { kind: compulsoryWork, minHours: 40, maxHours: 120 }
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 10000 }
      - subject: legalEntity
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 30000, maxRubles: 40000 }
    jurisdiction: court
    jurisdictionNote: Рассматривает судья районного суда (ч. 3 ст. 23.1).
    limitation: [{ count: 90, unit: days }]
    discountExcluded: true
  - label: '6'
    title: Повторное неповиновение на публичном мероприятии
    summary: >-
      Организатор или участник собрания, митинга, демонстрации, шествия или пикета в связи с этим мероприятием повторно
      совершил нарушение из ч. 1, 4 или 5.
    searchTerms:
      - повторное неповиновение на митинге
      - второй раз неповиновение на акции
      - неповиновение на пикете повторно
      - 30 суток за неповиновение
      - организатор митинга не подчинился
      - повторное неподчинение на шествии
      - участник демонстрации повторно
      - повторное сопротивление на протесте
    sanctions:
      - subject: citizen
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 10000, maxRubles: 20000 }
          - penalties:
              - { kind: arrest, maxDays: 30 }
          - penalties:
              - { kind: compulsoryWork, minHours: 100, maxHours: 200 }
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 20000, maxRubles: 40000 }
      - subject: legalEntity
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 70000, maxRubles: 200000 }
    jurisdiction: court
    jurisdictionNote: Рассматривает судья районного суда (ч. 3 ст. 23.1).
    limitation: [{ count: 90, unit: days }]
    discountExcluded: true
  - label: '7'
    title: Неповиновение иностранца или лица без гражданства
    summary: Действие из ч. 1, 1.1, 2, 4 или 5 совершил иностранный гражданин или лицо без гражданства.
    searchTerms:
      - неповиновение иностранца
      - мигрант не подчинился полиции
      - выдворение за неповиновение
      - иностранец оказал сопротивление
      - депортация за неподчинение
      - иностранный водитель не подчинился
      - неповиновение лица без гражданства
      - мигрант мешал инспектору
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2000, maxRubles: 4000 }
              - { kind: expulsion }
    jurisdiction: other
    jurisdictionNote: >-
      Если нарушение обнаружила полиция — руководитель её отдела, но не ГИБДД (ч. 2 ст. 23.3). Если дело возбудили
      ФСИН, госохрана, ФСБ или Росгвардия — судья (ч. 1.9 ст. 23.1).
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: true
notes:
  - label: ''
    summary: >-
      К гражданам ч. 4 не применяют, когда в отношении них принимаются меры профилактики по закону о федеральной службе
      безопасности.
