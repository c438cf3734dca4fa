title: CNC · Cơ khí
description: Máy, bản vẽ, đo
units:
  - id: cnc-machines
    title: Máy và bộ phận
    lessons:
      - cnc-machine-names
      - cnc-machine-parts
      - cnc-control-panel
      - cnc-loading-parts
      - cnc-coolant-and-chips
  - id: cnc-operation
    title: Vận hành và báo sự cố
    lessons:
      - cnc-start-up
      - cnc-manual-mode
      - cnc-speed-and-feed
      - cnc-report-fault
      - cnc-fault-symptoms
  - id: cnc-tooling
    title: Dao cụ và gá kẹp
    lessons:
      - cnc-cutting-tools
      - cnc-tool-wear
      - cnc-tool-setting
      - cnc-workholding
      - cnc-alignment
  - id: cnc-processes
    title: Nguyên công và vật liệu
    lessons:
      - cnc-turning
      - cnc-holes-and-threads
      - cnc-materials
      - cnc-sheet-metal
      - cnc-process-route
  - id: cnc-measurement
    title: Bản vẽ, dung sai, đo kiểm
    lessons:
      - cnc-drawings
      - cnc-drawing-details
      - cnc-tolerances
      - cnc-gauges
      - cnc-geometric-tolerances
  - id: cnc-production
    title: Từ chương trình đến giao ca
    lessons:
      - cnc-programs
      - cnc-deburring
      - cnc-surface-treatment
      - cnc-maintenance
      - cnc-shift-handover
