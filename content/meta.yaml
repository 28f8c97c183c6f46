version: '2027.01.10'
publishedAt: '2027-01-10'
rulesetParams:
  discountPercent: 25
  discountDays: 30
  discountRulesSince: '2025-01-01'
  appealDays: 10
  paymentDays: 60
  enforcementYears: 2
  nonPaymentMultiplier: 2
  nonPaymentMinRubles: 1000
  nonPaymentArrestDays: 15
  nonPaymentWorkHours: 50
  cameraDefaultFineRubles: 5000
rulesetRefs: [admin:4.1:3.1, admin:20.25:1, admin:30.3:1, admin:31.9:1, admin:32.2:1, admin:32.2:1.3]
