# The Russian production calendar. The dates come from xmlcalendar/data (https://github.com/xmlcalendar/data).
# `daysOff` lists holidays and transferred days off, `workingDays` the Saturdays and Sundays that are worked.
# A year that is not listed has only its weekends and `fixedHolidays`.
fixedHolidays:
  [01-01, 01-02, 01-03, 01-04, 01-05, 01-06, 01-07, 01-08, 02-23, 03-08, 05-01, 05-09, 06-12, 11-04]
years:
  - year: 2025
    daysOff:
      [01-01, 01-02, 01-03, 01-04, 01-05, 01-06, 01-07, 01-08, 02-23, 03-08,
       05-01, 05-02, 05-08, 05-09, 06-12, 06-13, 11-03, 11-04, 12-31]
    workingDays: [11-01]
  - year: 2026
    daysOff:
      [01-01, 01-02, 01-03, 01-04, 01-05, 01-06, 01-07, 01-08, 01-09, 02-23,
       03-08, 03-09, 05-01, 05-09, 05-11, 06-12, 11-04, 12-31]
    workingDays: []
  - year: 2027
    daysOff:
      [01-01, 01-02, 01-03, 01-04, 01-05, 01-06, 01-07, 01-08, 02-22, 02-23,
       03-08, 05-01, 05-03, 05-09, 05-10, 06-12, 06-14, 11-04, 11-05, 12-31]
    workingDays: [02-20]
