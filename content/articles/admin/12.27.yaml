code: admin
chapter: 12
number: '12.27'
title: Невыполнение обязанностей после ДТП
searchTerms: [нарушение после ДТП, нарушения после аварии]
related: [admin:12.24, admin:12.26, admin:12.8, criminal:264]
parts:
  - label: '1'
    title: Невыполнение обязанностей участника ДТП
    summary: >-
      Водитель — участник ДТП не выполнил обязанности, которые возлагают на него ПДД. Оставление места ДТП (ч. 2) сюда
      не входит.
    searchTerms:
      - не выставил знак после ДТП
      - не включил аварийку после ДТП
      - не убрал машину после ДТП
      - не освободил дорогу после аварии
      - передвинул машину после ДТП
      - не сообщил о ДТП
      - не вызвал полицию после аварии
      - не вызвал скорую после ДТП
      - перекрыли дорогу после ДТП
      - убрал осколки до оформления
      - не выставил аварийный знак после ДТП
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: fine, minRubles: 1000, maxRubles: 1000 }
    jurisdiction: police
    limitation: [{ count: 60, unit: days }]
    discountExcluded: false
    enforces: [clause:2.5, clause:2.6, clause:2.6.1, clause:7.1, clause:7.2]
  - label: '2'
    title: Оставление места ДТП
    summary: Водитель вопреки ПДД покинул место ДТП, в котором участвовал, и признаков преступления в этом нет.
    searchTerms:
      - скрылся с места ДТП
      - уехал с места аварии
      - оставление места ДТП
      - покинул место ДТП
      - сбежал с ДТП
      - скрылся
      - задел машину и уехал
      - поцарапал во дворе и уехал
      - притёр на парковке и уехал
      - не заметил ДТП и уехал
      - сбил и уехал
      - стукнул и уехал
      - скрывшийся водитель
      - бросил машину после аварии
      - смылся после ДТП
      - бесконтактное ДТП уехал
      - уехал после ДТП
      - виновник скрылся
    sanctions:
      - subject: unspecified
        alternatives:
          - penalties:
              - { kind: deprivation, minMonths: 12, maxMonths: 18 }
          - penalties:
              - { kind: arrest, maxDays: 15 }
    jurisdiction: court
    limitation: [{ count: 90, unit: days }]
    discountExcluded: false
    enforces: [clause:2.5, clause:2.6, clause:2.6.1]
  - label: '3'
    title: Алкоголь или наркотики после ДТП или остановки полицией
    summary: >-
      Водитель вопреки ПДД употребил алкоголь, наркотики или психотропные вещества после ДТП, к которому причастен, или
      после остановки по требованию полиции. Запрет действует, пока уполномоченное должностное лицо не проведёт
      освидетельствование на опьянение или не решит освободить от него.
    searchTerms:
      - выпил после ДТП
      - выпил после аварии
      - употребил после остановки
      - пил при инспекторе
      - снял стресс после ДТП
      - выпил до освидетельствования
      - алкоголь после ДТП
      - открыл бутылку после остановки
      - наркотики после аварии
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
    enforces: [clause:2.7]
