code: admin
chapter: 12
number: '12.2'
title: Нарушения с регистрационными знаками
searchTerms: [номера, госномер, ГРЗ, номерные знаки, регистрационные знаки]
related: [admin:12.1, admin:12.31, admin:3.8, admin:4.6]
parts:
  - label: '1'
    title: Нечитаемые или нестандартные номера
    summary: >-
      Водитель управлял ТС, номера которого нечитаемы, нестандартны или установлены не по государственному стандарту.
      Случаи из ч. 2 сюда не входят.
    searchTerms:
      - грязные номера
      - номер не читается
      - нечитаемый ГРЗ
      - номер в грязи
      - номер залеплен снегом
      - стёртые номера
      - облезла краска на номере
      - номер не по ГОСТу
      - номер без флага
      - жирный шрифт на номере
      - не горит подсветка номера
      - погнутый номер
      - нестандартный госномер
      - номер не видно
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
    enforces: [admission:2, fault:10.1]
  - label: '2'
    title: Езда без номеров, со скрытыми или изменёнными номерами
    summary: |-
      Водитель управлял ТС в одном из случаев:
      - номеров нет;
      - номера не стоят на предусмотренных для них местах;
      - номера видоизменены;
      - на номерах есть материалы, которые мешают их распознать либо позволяют изменить или скрыть.
    searchTerms:
      - без номеров
      - без ГРЗ
      - нет переднего номера
      - без одного номера
      - снял номера
      - номер под стеклом
      - номер не на штатном месте
      - заклеил номер
      - закрыл номер тряпкой
      - замазал цифру
      - скрытые номера
      - сетка на номере
      - плёнка на номере
      - закрыл номер от камеры
      - бумажка на номере
      - перевёрнутый номер
      - потерял номер
      - мотоцикл без номера
      - магнит на номере
      - нет номера
      - езда без госномеров
      - номер под лобовым стеклом
      - номер лежит в салоне
      - номер вверх ногами
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 5000, maxRubles: 5000 }
          - penalties:
              - { kind: deprivation, minMonths: 1, maxMonths: 3 }
    jurisdiction: both
    jurisdictionNote: Рассматривает полиция, но она может передать дело судье (ч. 2 ст. 23.1).
    limitation: [{ count: 60, unit: days, body: police }, { count: 90, unit: days, body: court }]
    discountExcluded: false
    enforces: [clause:2.2, admission:2, admission:11, fault:10.1]
    repeat: [admin:12.2:5]
  - label: '2.1'
    title: Устройство для сокрытия номеров
    summary: >-
      Водитель управлял ТС, номера которого оснащены устройством, мешающим их распознать либо позволяющим их изменить
      или скрыть.
    searchTerms:
      - рамка-перевёртыш
      - шторка на номер
      - рамка-шторка
      - откидная рамка
      - электромагнит на номере
      - рамка антикамера
      - механизм скрытия номера
      - номер закрывается с кнопки
      - поворотная рамка
      - перевёртыш
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: deprivation, minMonths: 12, maxMonths: 18 }
              - { kind: confiscation, item: устройств }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [admission:11, fault:10.1]
  - label: '3'
    title: Установка подложных номеров
    summary: На ТС установлены номера, о подложности которых установившему было известно.
    searchTerms:
      - поставил чужие номера
      - повесил левые номера
      - перекинул номера
      - прикрутил номера от другой машины
      - установил поддельные номера
      - установка подложных ГРЗ
      - перевесил номера
      - поставил фальшивые номера
    sanctions:
      - subject: citizen
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 2500, maxRubles: 2500 }
      - subject: official
        subjectNote: ответственные за эксплуатацию ТС
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 15000, maxRubles: 20000 }
      - subject: legalEntity
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 400000, maxRubles: 500000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [admission:2, admission:11]
  - label: '4'
    title: Управление с подложными номерами
    summary: Водитель управлял ТС с номерами, о подложности которых знал.
    searchTerms:
      - подложные номера
      - подложка
      - левые номера
      - чужие номера
      - поддельные номера
      - фальшивые номера
      - номера от другой машины
      - машина-двойник
      - номера не бьются
      - липовые номера
      - ехал на старых номерах
      - подложный ГРЗ
      - подрисовал цифру на номере
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: deprivation, minMonths: 6, maxMonths: 12 }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [admission:2, admission:11]
  - label: '5'
    title: Повторная езда без номеров или со скрытыми номерами
    summary: >-
      Нарушение из ч. 2 совершено повторно: номеров нет, они стоят не на своих местах, видоизменены или скрыты
      материалами.
    searchTerms:
      - повторно без номеров
      - второй раз без номеров
      - повторно скрыл номер
      - опять снял номера
      - повторно заклеил номер
      - повтор без ГРЗ
      - снова без переднего номера
      - второй раз закрыл номер
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: deprivation, minMonths: 12, maxMonths: 18 }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [clause:2.2, admission:2, admission:11, fault:10.1]
notes:
  - label: ''
    summary: |-
      Нестандартный номер — тот, что не отвечает требованиям законодательства о техническом регулировании. Нечитаемый — тот, на котором с 20 м нельзя прочесть хотя бы одну букву или цифру:
      - в тёмное время суток — на заднем номере;
      - в светлое время — на переднем или заднем.
