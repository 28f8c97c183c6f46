code: admin
chapter: 12
number: '12.14'
title: Нарушение правил маневрирования
searchTerms: [маневрирование, опасный манёвр, неправильный манёвр]
related: [admin:12.11, admin:12.13, admin:12.16]
parts:
  - label: '1'
    title: Не подал сигнал перед манёвром
    summary: >-
      Водитель не подал требуемый ПДД сигнал перед тем, как начать движение, перестроиться, повернуть, развернуться или
      остановиться.
    searchTerms:
      - поворотник
      - не включил поворотник
      - без поворотника
      - перестроился без поворотника
      - не показал поворот
      - указатель поворота
      - повернул без сигнала
      - тронулся без поворотника
      - не моргнул перед поворотом
      - съезд с кольца без поворотника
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
    enforces: [clause:8.1, clause:8.2]
  - label: '1.1'
    title: Поворот или разворот не из крайнего положения
    summary: >-
      Перед поворотом направо, налево или разворотом водитель заранее не занял нужное крайнее положение на проезжей
      части своего направления. Случаи, когда ПДД этого не требуют, сюда не входят.
    searchTerms:
      - поворот не из своего ряда
      - поворот со второго ряда
      - повернул не из той полосы
      - не занял крайнее положение
      - налево из правого ряда
      - направо из левого ряда
      - разворот не из крайнего ряда
      - поворот из средней полосы
      - съезд с кольца из левого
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
    enforces: [clause:8.5]
  - label: '2'
    title: Разворот или задний ход в запрещённом месте
    summary: >-
      Водитель развернулся или двигался задним ходом там, где это запрещено. Случаи из ч. 3 ст. 12.11 и ч. 2 ст. 12.16
      сюда не входят.
    searchTerms:
      - разворот на пешеходном переходе
      - развернулся на зебре
      - разворот на мосту
      - разворот в тоннеле
      - разворот на остановке
      - задний ход на перекрёстке
      - сдавал назад на переходе
      - задним ходом
      - разворот в неположенном месте
      - сдавал задом
      - разворот под мостом
      - разворот
      - разворот где запрещено
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 500, maxRubles: 500 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:8.11, clause:8.12]
  - label: '3'
    title: Не уступил дорогу при манёвре
    summary: >-
      Водитель вопреки ПДД не уступил дорогу ТС, у которого было преимущество. Случаи из ч. 2 ст. 12.13 и ст. 12.17 сюда
      не входят.
    searchTerms:
      - подрезал
      - не уступил при перестроении
      - не пропустил выезжая со двора
      - выезд с прилегающей не уступил
      - не уступил выезжая с парковки
      - не уступил при развороте
      - влез в ряд
      - не пропустил выезжая с заправки
      - не уступил с полосы разгона
      - помеха при перестроении
      - не уступил начиная движение
      - выехал с парковки под колёса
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
      - clause:8.1
      - clause:8.3
      - clause:8.4
      - clause:8.8
      - clause:8.9
      - clause:8.10
      - clause:8.12
      - clause:17.3
      - sign:2.6
