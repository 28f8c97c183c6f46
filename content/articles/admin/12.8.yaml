code: admin
chapter: 12
number: '12.8'
title: Управление в состоянии опьянения
searchTerms: [пьяный за рулём, пьянка, нетрезвый водитель, алкоголь, промилле]
related: [admin:12.26, admin:12.27, admin:27.12, admin:27.13, criminal:264.1]
parts:
  - label: '1'
    title: Управление в состоянии опьянения
    summary: Водитель управлял в состоянии опьянения, и в его действиях нет состава преступления.
    searchTerms:
      - пьяный за рулём
      - выпил и поехал
      - под наркотиками
      - бухой
      - перегар
      - с похмелья
      - вождение в нетрезвом виде
      - пьяная езда
      - под градусом
      - подшофе
      - пиво за рулём
      - надул в трубку
      - алкотестер показал
      - лишение за пьянку
      - под кайфом
      - обкуренный водитель
      - наркотическое опьянение
      - алкогольное опьянение
      - остаточный алкоголь
      - допустимые промилле
      - синий за рулём
      - пьяный на мопеде
      - управление в НС
      - 0,16 мг/л
      - норма алкоголя
      - сколько можно выпить
      - вождение в состоянии опьянения
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 45000, maxRubles: 45000 }
              - { kind: deprivation, minMonths: 18, maxMonths: 24 }
    jurisdiction: court
    limitation: [{ count: 1, unit: years }]
    discountExcluded: true
    removal: true
    detention: true
    enforces: [clause:2.7]
    repeat: [criminal:264.1:1]
  - label: '2'
    title: Передача управления нетрезвому
    summary: Управление передано человеку в состоянии опьянения.
    searchTerms:
      - дал руль пьяному
      - посадил пьяного за руль
      - передал ключи нетрезвому
      - пустил пьяного за руль
      - передача руля пьяному
      - отдал машину выпившему
      - пьяный друг за рулём
      - хозяин сидел рядом с пьяным
      - доверил машину нетрезвому
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 45000, maxRubles: 45000 }
              - { kind: deprivation, minMonths: 18, maxMonths: 24 }
    jurisdiction: court
    limitation: [{ count: 1, unit: years }]
    discountExcluded: true
    measuresNote: Нетрезвого водителя отстраняют, а ТС задерживают по его собственному нарушению.
    enforces: [clause:2.7]
  - label: '3'
    title: Управление в состоянии опьянения без прав
    summary: >-
      Водитель управлял в состоянии опьянения, не имея права управления или будучи его лишён, и в его действиях нет
      состава преступления.
    searchTerms:
      - пьяный без прав
      - пьяный лишенник
      - нетрезвый бесправник
      - бухой без прав
      - пьяный без ВУ
      - лишённый выпил и поехал
      - арест за пьяную езду
      - под наркотиками без прав
      - сутки за пьянку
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
    removal: true
    detention: true
    enforces: [clause:2.7, clause:2.1.1]
    repeat: [criminal:264.1:1]
notes:
  - label: ''
    summary: |-
      Употреблять алкоголь, наркотики, психотропные и другие опьяняющие вещества запрещено. Ответственность по этой статье и по ч. 3 ст. 12.27 наступает, если обнаружено хотя бы одно:
      - больше 0,16 мг абсолютного этилового спирта на литр выдыхаемого воздуха (это возможная суммарная погрешность измерений);
      - 0,3 г спирта на литр крови или больше;
      - наркотическое или психотропное вещество в организме.
