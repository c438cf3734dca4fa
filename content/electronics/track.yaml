title: Điện tử · Lắp ráp
description: Linh kiện, lắp ráp
units:
  - id: electronics-components
    title: Linh kiện và vật liệu
    lessons:
      - electronics-board-components
      - electronics-connectors
      - electronics-phone-parts
      - electronics-polarity
      - electronics-materials
  - id: electronics-esd-clean-room
    title: Tĩnh điện và phòng sạch
    lessons:
      - electronics-wrist-strap
      - electronics-clean-room
      - electronics-cleaning
      - electronics-board-handling
      - electronics-moisture
  - id: electronics-assembly
    title: Dụng cụ và lắp ráp
    lessons:
      - electronics-screws
      - electronics-hand-tools
      - electronics-assembly-steps
      - electronics-glue-and-film
      - electronics-line-pace
  - id: electronics-smt-soldering
    title: SMT và hàn thiếc
    lessons:
      - electronics-solder-paste
      - electronics-placement-machine
      - electronics-soldering-ovens
      - electronics-hand-soldering
      - electronics-board-repair
  - id: electronics-defects
    title: Các lỗi thường gặp
    lessons:
      - electronics-solder-defects
      - electronics-placement-defects
      - electronics-assembly-defects
      - electronics-screen-defects
      - electronics-electrical-faults
  - id: electronics-testing-packing
    title: Kiểm tra, đóng gói, giao ca
    lessons:
      - electronics-visual-inspection
      - electronics-electrical-test
      - electronics-function-test
      - electronics-packing
      - electronics-line-handover
