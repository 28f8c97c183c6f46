code: admin
chapter: 12
number: '12.37'
title: Нарушение требований об ОСАГО
searchTerms: [ОСАГО, страховка, полис, автогражданка]
related: [admin:12.3, admin:4.6]
parts:
  - label: '1'
    title: Не вписан в полис ОСАГО или вне периода использования
    summary: |-
      Водитель управлял ТС:
      - вне периода использования, указанного в полисе ОСАГО;
      - либо не будучи вписан в полис, который допускает к управлению только названных в нём водителей.
    searchTerms:
      - не вписан в страховку
      - не вписан в ОСАГО
      - нет в полисе
      - чужая страховка
      - не включён в полис
      - вне периода использования
      - сезонная страховка
      - ограниченная страховка другой водитель
      - за рулём невписанный
      - не внесён в страховку
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 500, maxRubles: 500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:2.1.1(1)]
  - label: '2'
    title: Отсутствие ОСАГО
    summary: >-
      Владелец ТС не застраховал свою гражданскую ответственность, хотя обязан по федеральному закону, либо водитель
      управлял ТС, зная, что такой страховки нет.
    searchTerms:
      - без страховки
      - без ОСАГО
      - нет страховки
      - нет полиса
      - просрочена страховка
      - закончилось ОСАГО
      - истёк полис
      - не застрахован
      - езда без полиса
      - поддельный полис
      - не оформил ОСАГО
      - не продлил страховку
      - мотоцикл без страховки
      - липовое ОСАГО
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 800, maxRubles: 800 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:2.1.1(1), admission:11]
    repeat: [admin:12.37:3]
  - label: '3'
    title: Повторное отсутствие ОСАГО
    summary: >-
      Повторно совершено нарушение из ч. 2: ответственность не застрахована либо водитель управлял ТС, зная об этом.
    searchTerms:
      - повторно без страховки
      - повторно без ОСАГО
      - второй раз без полиса
      - опять нет страховки
      - повторная езда без полиса
      - второй штраф за ОСАГО
      - снова не застрахован
      - повтор по страховке
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 3000, maxRubles: 5000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:2.1.1(1), admission:11]
notes:
  - label: ''
    summary: >-
      Если нарушение из этой статьи выявили снова в течение 24 часов после первого выявления, за второй и следующие
      случаи не наказывают.
