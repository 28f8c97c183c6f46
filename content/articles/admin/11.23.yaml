code: admin
chapter: 11
number: '11.23'
title: Тахограф, режим труда и отдыха водителей
searchTerms: [тахограф, режим труда и отдыха, РТО, РТиО]
related: [admin:12.31, admin:12.31.1, admin:12.5, admin:32.2]
parts:
  - label: '1'
    title: Управление без тахографа или с нарушением его использования
    summary: |-
      Водитель управлял ТС:
      - без тахографа, хотя по закону он должен быть установлен;
      - с нарушением требований к использованию тахографа (кроме поломки уже после выпуска на линию);
      - принадлежащим иностранному перевозчику, не ведя ежедневных регистрационных листков режима труда и отдыха, когда они обязательны.
    searchTerms:
      - без тахографа
      - нет тахографа
      - тахограф не работает
      - без карты водителя
      - нет карты тахографа
      - чужая карта водителя
      - магнит на тахографе
      - отключил тахограф
      - просрочена калибровка тахографа
      - истёк блок СКЗИ
      - не вставил карту
      - нет шайб
      - нет распечатки тахографа
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 3000, maxRubles: 5000 }
    jurisdiction: police
    jurisdictionNote: Дело может рассмотреть и Ространснадзор (ст. 23.36).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: true
    discountNote: >-
      Если нарушение выявлено в ходе государственного или муниципального контроля (надзора), за 20 дней со дня
      постановления можно уплатить половину штрафа (ч. 1.3-3 ст. 32.2).
    enforces: [fault:9.4]
  - label: '2'
    title: Выпуск на линию без тахографа или с нарушениями по нему
    summary: >-
      На линию выпущено ТС без обязательного для него тахографа либо с нарушением требований к использованию тахографа.
      Поломка тахографа после выпуска на линию сюда не относится.
    searchTerms:
      - выпуск без тахографа
      - выпустил с неисправным тахографом
      - штраф организации за тахограф
      - ИП без тахографа
      - механик выпустил без тахографа
      - выпустили без карты водителя
      - не установили тахограф
      - юрлицо тахограф
    sanctions:
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 7000, maxRubles: 10000 }
      - subject: soleTrader
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 15000, maxRubles: 25000 }
      - subject: legalEntity
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 20000, maxRubles: 50000 }
    jurisdiction: police
    jurisdictionNote: Дело может рассмотреть и Ространснадзор (ст. 23.36).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: true
    discountNote: >-
      Если нарушение выявлено в ходе государственного или муниципального контроля (надзора), за 20 дней со дня
      постановления можно уплатить половину штрафа (ч. 1.3-3 ст. 32.2).
    enforces: [admission:12, fault:9.4]
  - label: '3'
    title: Нарушение режима труда и отдыха водителя
    summary: >-
      Не соблюдены нормы времени управления ТС и отдыха либо нарушен режим труда и отдыха водителей в том, что касается
      времени за рулём и времени отдыха.
    searchTerms:
      - нарушение РТО
      - переработка водителя
      - ехал без отдыха
      - не сделал перерыв
      - превысил время за рулём
      - дальнобойщик без сна
      - не отстоял паузу
      - перекатал по тахографу
      - нет ежедневного отдыха
      - нарушил режим отдыха
    sanctions:
      - subject: driver
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1500, maxRubles: 2000 }
      - subject: official
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 7000, maxRubles: 10000 }
      - subject: soleTrader
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 15000, maxRubles: 25000 }
      - subject: legalEntity
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 20000, maxRubles: 50000 }
    jurisdiction: police
    jurisdictionNote: Дело может рассмотреть и Ространснадзор (ст. 23.36).
    limitation: [{ count: 60, unit: days }]
    discountExcluded: true
    discountNote: >-
      Если нарушение выявлено в ходе государственного или муниципального контроля (надзора), за 20 дней со дня
      постановления можно уплатить половину штрафа (ч. 1.3-3 ст. 32.2).
    enforces: [clause:2.7, clause:26.1, clause:26.2, clause:26.3, clause:26.4, admission:12]
notes:
  - label: ''
    summary: >-
      Юридические и должностные лица отвечают по ч. 3, только если нарушение вызвано тем, что они сами фактически
      установили водителям время управления и отдыха вразрез с нормативными требованиями.
