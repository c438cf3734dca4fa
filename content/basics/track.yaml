title: Cơ bản
description: Chào hỏi, an toàn
units:
  - id: basics-first-day
    title: Ngày đầu vào xưởng
    lessons:
      - basics-greetings
      - basics-who-is-who
      - basics-say-it-slower
      - basics-common-orders
      - basics-asking-permission
  - id: basics-numbers-and-time
    title: Con số và giờ giấc
    lessons:
      - basics-one-to-five
      - basics-six-to-ten
      - basics-counting-output
      - basics-clock-time
      - basics-days-and-dates
  - id: basics-around-the-factory
    title: Đi lại trong nhà máy
    lessons:
      - basics-left-and-right
      - basics-departments
      - basics-moving-goods
      - basics-canteen
      - basics-dormitory
  - id: basics-safety
    title: An toàn lao động
    lessons:
      - basics-protective-equipment
      - basics-warning-signs
      - basics-fire
      - basics-injury
      - basics-chemicals
  - id: basics-shifts-and-leave
    title: Ca kíp, tăng ca, xin nghỉ
    lessons:
      - basics-shifts
      - basics-handover
      - basics-overtime
      - basics-asking-for-leave
      - basics-sick-leave
  - id: basics-pay-and-rules
    title: Lương, hợp đồng, nội quy
    lessons:
      - basics-payday
      - basics-holidays-and-bonuses
      - basics-contract
      - basics-discipline
      - basics-training
