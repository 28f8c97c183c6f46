code: admin
chapter: 12
number: '12.26'
title: Отказ от медицинского освидетельствования
searchTerms: [отказ от освидетельствования, отказник, отказ от медосвидетельствования]
related: [admin:12.8, admin:27.12, admin:27.12.1, admin:27.13, criminal:264.1]
parts:
  - label: '1'
    title: Отказ от медицинского освидетельствования на опьянение
    summary: >-
      Водитель не выполнил законное требование уполномоченного должностного лица пройти медицинское освидетельствование
      на опьянение, и состава преступления в этом нет.
    searchTerms:
      - отказ от медосвидетельствования
      - отказник
      - отказался дуть
      - отказ от продувки
      - не стал дышать в трубку
      - отказался ехать к наркологу
      - отказ от медосмотра
      - отказ от медицинского
      - не сдал мочу
      - отказ от анализов
      - отказ от экспертизы на алкоголь
      - не поехал в наркологию
      - отказ от алкотестера
      - лишение за отказ
      - отказ от меда
      - отказался сдавать кровь
      - подменил мочу
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 45000, maxRubles: 45000 }
              - { kind: deprivation, minMonths: 18, maxMonths: 24 }
    jurisdiction: court
    limitation: [{ count: 1, unit: years }]
    discountExcluded: true
    detention: true
    measuresNote: При признаках опьянения водителя также отстраняют от управления (ч. 1 ст. 27.12).
    enforces: [clause:2.3.2]
    repeat: [criminal:264.1:1]
  - label: '2'
    title: Отказ от медосвидетельствования водителем без прав
    summary: >-
      Водитель, который не имеет права управления или лишён его, не выполнил законное требование уполномоченного
      должностного лица пройти медицинское освидетельствование на опьянение. Состава преступления в этом нет.
    searchTerms:
      - отказник без прав
      - отказ от освидетельствования без прав
      - лишенник отказался от освидетельствования
      - бесправник отказался дуть
      - лишённый отказ от медосмотра
      - арест за отказ
      - без ВУ отказ от нарколога
      - сутки за отказ от освидетельствования
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: arrest, minDays: 10, maxDays: 15 }
          - condition: cannotBeArrested
            penalties:
              - { kind: fine, minRubles: 45000, maxRubles: 45000 }
    jurisdiction: court
    limitation: [{ count: 1, unit: years }]
    discountExcluded: true
    detention: true
    measuresNote: При признаках опьянения водителя также отстраняют от управления (ч. 1 ст. 27.12).
    enforces: [clause:2.3.2]
    repeat: [criminal:264.1:1]
