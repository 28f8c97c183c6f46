# The official texts. `id` is the file name without ".txt", and `layout` selects the importer's parser.
# The library lists its acts in this order.
- id: administrative-code
  layout: code
  name: КоАП РФ
  officialName: Кодекс Российской Федерации об административных правонарушениях
  edition: '2026-08-04'
  sourceUrl: 'http://pravo.gov.ru/proxy/ips/?docbody=&nd=102074277'
  caveat: 'Текст в редакции, действующей с 03.11.2026; редакции от 01.01.2027 и 23.01.2027 не учтены, изменений главы 12 в них не выявлено.'
- id: criminal-code
  layout: code
  name: УК РФ
  officialName: Уголовный кодекс Российской Федерации
  edition: '2026-08-04'
  sourceUrl: 'http://pravo.gov.ru/proxy/ips/?docbody=&nd=102041891'
- id: traffic-rules
  layout: rules
  isWhollyBundled: true
  name: ПДД РФ
  officialName: Правила дорожного движения (постановление от 23.10.1993 № 1090)
  edition: '2026-08-28'
  sourceUrl: 'http://actual.pravo.gov.ru/content/content.html#hash=18a73228ecde3ccb2f85a61239496410777127e4d18a4fc5f206771f16c1e9c3&ttl=1'
  caveat: 'Текст собран из редакции от 16.07.2025 и сноски к п. 2.1.1, добавленной постановлением № 1088.'
- id: road-signs
  layout: signs
  isWhollyBundled: true
  name: Дорожные знаки
  officialName: Приложение 1 к ПДД. Дорожные знаки
  edition: '2026-08-28'
  sourceUrl: 'http://actual.pravo.gov.ru/content/content.html#hash=18a73228ecde3ccb2f85a61239496410777127e4d18a4fc5f206771f16c1e9c3&ttl=1'
- id: road-markings
  layout: markings
  isWhollyBundled: true
  name: Дорожная разметка
  officialName: Приложение 2 к ПДД. Дорожная разметка
  edition: '2026-08-28'
  sourceUrl: 'http://actual.pravo.gov.ru/content/content.html#hash=18a73228ecde3ccb2f85a61239496410777127e4d18a4fc5f206771f16c1e9c3&ttl=1'
- id: vehicle-admission
  layout: items
  isWhollyBundled: true
  name: Основные положения
  officialName: Основные положения по допуску транспортных средств к эксплуатации
  edition: '2026-08-28'
  sourceUrl: 'http://actual.pravo.gov.ru/content/content.html#hash=18a73228ecde3ccb2f85a61239496410777127e4d18a4fc5f206771f16c1e9c3&ttl=1'
- id: vehicle-faults
  layout: faults
  isWhollyBundled: true
  name: Перечень неисправностей
  officialName: Перечень неисправностей и условий, при которых запрещается эксплуатация
  edition: '2026-08-28'
  sourceUrl: 'http://actual.pravo.gov.ru/content/content.html#hash=18a73228ecde3ccb2f85a61239496410777127e4d18a4fc5f206771f16c1e9c3&ttl=1'
- id: order-264
  layout: order
  isWhollyBundled: true
  name: Приказ МВД № 264
  officialName: Приказ МВД России от 02.05.2023 № 264 (порядок надзора за дорожным движением)
  edition: '2023-05-02'
  sourceUrl: 'http://publication.pravo.gov.ru/'
  caveat: 'Изменения по приказу № 818 от 09.10.2026 в текст не внесены и отмечены в пунктах, дата их вступления в силу не подтверждена. Текст набран с копии, без сносок и бланков. Ссылка ведёт на сайт, а не на сам документ.'
- id: plenum-20
  layout: items
  isWhollyBundled: true
  name: Пленум ВС РФ № 20
  officialName: Постановление Пленума ВС РФ от 25.06.2019 № 20
  edition: '2019-06-25'
  sourceUrl: 'https://www.vsrf.ru/documents/own/'
  caveat: 'Первоначальная редакция: более поздние изменения не исключены. Ссылка ведёт на сайт, а не на сам документ.'
- id: plenum-25
  layout: items
  isWhollyBundled: true
  name: Пленум ВС РФ № 25
  officialName: Постановление Пленума ВС РФ от 09.12.2008 № 25
  edition: '2024-06-25'
  sourceUrl: 'https://www.vsrf.ru/documents/own/'
  caveat: 'Ссылка ведёт на сайт, а не на сам документ.'
- id: plenum-5
  layout: items
  name: Пленум ВС РФ № 5
  officialName: Постановление Пленума ВС РФ от 24.03.2005 № 5
  edition: '2025-12-09'
  sourceUrl: 'https://www.vsrf.ru/documents/own/'
  caveat: 'Извлечение: пункты, важные для дорожных дел. Ссылка ведёт на сайт, а не на сам документ.'
- id: review-3-2026
  layout: items
  isWhollyBundled: true
  name: Обзор ВС РФ № 3 (2026)
  officialName: Обзор судебной практики ВС РФ № 3 (2026)
  edition: '2026-10-14'
  sourceUrl: 'https://www.vsrf.ru/'
  caveat: 'Извлечение: дела по главе 12 КоАП. Ссылка ведёт на сайт, а не на сам документ.'
- id: review-1-2026
  layout: items
  isWhollyBundled: true
  name: Обзор ВС РФ № 1 (2026)
  officialName: Обзор судебной практики ВС РФ № 1 (2026)
  edition: '2026-03-25'
  sourceUrl: 'https://www.vsrf.ru/media-proxy/upload/iblock/6f5/0urai634xe1ozhi7rp2uogiuxp5e1egn.pdf'
  caveat: 'Извлечение: дела по главе 12 КоАП.'
- id: review-2-2025
  layout: items
  isWhollyBundled: true
  name: Обзор ВС РФ № 2 (2025)
  officialName: Обзор судебной практики ВС РФ № 2 (2025)
  edition: '2025-11-19'
  sourceUrl: 'https://www.vsrf.ru/media-proxy/upload/iblock/6e7/6ugelyx53swonzt4ke9jw9ot31xlhf9e.pdf'
  caveat: 'Извлечение: дела по главе 12 КоАП.'
- id: review-1-2025
  layout: items
  isWhollyBundled: true
  name: Обзор ВС РФ № 1 (2025)
  officialName: Обзор судебной практики ВС РФ № 1 (2025)
  edition: '2025-11-19'
  sourceUrl: 'https://www.vsrf.ru/'
  caveat: 'Извлечение: дела по главе 12 КоАП. Ссылка ведёт на сайт, а не на сам документ.'
- id: review-2-2022
  layout: items
  isWhollyBundled: true
  name: Обзор ВС РФ № 2 (2022)
  officialName: Обзор судебной практики ВС РФ № 2 (2022)
  edition: '2022-10-12'
  sourceUrl: 'https://www.vsrf.ru/'
  caveat: 'Извлечение: дела по главе 12 КоАП. Ссылка ведёт на сайт, а не на сам документ.'
- id: review-4-2021
  layout: items
  isWhollyBundled: true
  name: Обзор ВС РФ № 4 (2021)
  officialName: Обзор судебной практики ВС РФ № 4 (2021)
  edition: '2022-02-16'
  sourceUrl: 'https://www.vsrf.ru/media-proxy/upload/iblock/712/712423111f30021dd3ae2f183668eaa5.pdf'
  caveat: 'Извлечение: дела по главе 12 КоАП.'
- id: vienna-convention
  layout: articles
  isWhollyBundled: true
  name: Венская конвенция
  officialName: Конвенция о дорожном движении (Вена, 08.11.1968)
  edition: null
  sourceUrl: 'https://www.un.org/ru/documents/decl_conv/conventions/pdf/crt1968r.pdf'
  caveat: 'Извлечение: девять статей в редакции до поправок 2004 года, без Европейского соглашения 1971 года. Текст набран с копии и может содержать опечатки.'
- id: gost-52289
  layout: standard
  isWhollyBundled: true
  name: ГОСТ Р 52289-2019
  officialName: ГОСТ Р 52289-2019 (правила применения знаков и разметки)
  edition: '2025-07-22'
  sourceUrl: 'https://protect.gost.ru/gost/details/94160176-3252-4e7d-8534-2d172e6aa0de'
  caveat: 'Извлечение: подраздел 5.1. Текст набран с копии и может содержать опечатки.'
- id: gost-50597
  layout: standard
  isWhollyBundled: true
  name: ГОСТ Р 50597-2017
  officialName: ГОСТ Р 50597-2017 (эксплуатационное состояние дорог)
  edition: '2017-09-26'
  sourceUrl: 'https://protect.gost.ru/'
  caveat: 'Извлечение, набранное с копии: объединённые ячейки таблиц восстановлены по смыслу, в таблице 5.4 пропущена одна единица измерения. Ссылка ведёт на сайт, а не на сам документ.'
- id: decree-1882
  layout: items
  isWhollyBundled: true
  name: Постановление № 1882
  officialName: Постановление Правительства РФ от 21.10.2022 № 1882 (освидетельствование)
  edition: '2022-10-21'
  sourceUrl: 'http://ips.pravo.gov.ru/api/ips/legislation/document?bpa=c000000000&nd=1000000000603471814&rdk=0&target_format=html'
  caveat: 'Текст набран с копии и может содержать опечатки.'
- id: decree-680
  layout: items
  isWhollyBundled: true
  name: Постановление № 680
  officialName: Постановление Правительства РФ от 02.06.2026 № 680 (перевозка групп детей)
  edition: '2026-06-02'
  sourceUrl: 'http://ips.pravo.gov.ru/api/ips/legislation/document?bpa=c000000000&nd=1000000000610307032&rdk=0&target_format=html'
  caveat: 'Действует с 01.09.2026 вместо постановления № 1527. Текст набран с копии и может содержать опечатки.'
- id: decree-1434
  layout: items
  isWhollyBundled: true
  name: Постановление № 1434
  officialName: Постановление Правительства РФ от 15.09.2020 № 1434 (правила техосмотра)
  edition: '2026-09-01'
  sourceUrl: 'http://ips.pravo.gov.ru/api/ips/legislation/document?bpa=c000000000&nd=1000000000102856203&rdk=8&target_format=html'
  caveat: 'Без приложений. Текст набран с копии и может содержать опечатки. Возможно, перестанет действовать около 01.03.2027: дата не подтверждена.'
- id: law-196
  layout: articles
  name: Закон № 196-ФЗ
  officialName: Федеральный закон от 10.12.1995 № 196-ФЗ «О безопасности дорожного движения»
  edition: '2026-08-04'
  sourceUrl: 'http://actual.pravo.gov.ru/content/content.html#hash=f541fae60f2468397fc18f632b6a3277f9bb1050cbea9398e78959a4558555e8&ttl=1'
  caveat: 'Извлечение. Изменения, вступающие в силу 01.03.2027, в текст не внесены.'
- id: law-3
  layout: articles
  name: Закон № 3-ФЗ
  officialName: Федеральный закон от 07.02.2011 № 3-ФЗ «О полиции»
  edition: '2026-08-04'
  sourceUrl: 'http://actual.pravo.gov.ru/content/content.html#hash=24287e441c244fff7d41b0f152b3c92dce9232c82e111f20eca4fbf94128c508&ttl=1'
  caveat: 'Извлечение: статьи, важные для работы на дороге.'
- id: law-40
  layout: articles
  name: Закон № 40-ФЗ
  officialName: Федеральный закон от 25.04.2002 № 40-ФЗ (ОСАГО)
  edition: '2026-05-26'
  sourceUrl: 'http://actual.pravo.gov.ru/content/content.html#hash=3dceb67d49e151295adac0de40598196830fa1de16720499fe14d858b6095e3a&ttl=1'
  caveat: 'Извлечение. Пункт 5 статьи 11.1 остаётся в тексте, но в другой копии закона помечен как не действующий с 01.10.2019.'
- id: law-170
  layout: articles
  name: Закон № 170-ФЗ
  officialName: Федеральный закон от 01.07.2011 № 170-ФЗ (технический осмотр)
  edition: '2026-08-04'
  sourceUrl: 'http://actual.pravo.gov.ru/content/content.html#hash=43a774c6b830a623f572635f0e27ada061eaf4062a51c35bbe9c748e17db0749&ttl=1'
  caveat: 'Извлечение: статьи, важные для работы на дороге.'
- id: law-257
  layout: articles
  name: Закон № 257-ФЗ
  officialName: Федеральный закон от 08.11.2007 № 257-ФЗ (автомобильные дороги)
  edition: '2026-12-25'
  sourceUrl: 'http://actual.pravo.gov.ru/content/content.html#hash=5b56a1fdc1be5f09cdb4b63074c793e3f533aa60138236f2273b9cc17ff639e6&ttl=1'
  caveat: 'Извлечение: статьи, важные для работы на дороге.'
