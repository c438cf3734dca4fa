title: QC · Phiên dịch
description: Báo lỗi, họp
units:
- id: qc-inspection
  title: Kiểm hàng và phán định
  lessons:
  - qc-pass-or-fail
  - qc-first-article
  - qc-patrol-inspection
  - qc-verdicts
  - qc-labels-and-quarantine
- id: qc-defects
  title: Gọi tên lỗi
  lessons:
  - qc-surface-defects
  - qc-shape-defects
  - qc-color-defects
  - qc-fit-and-function
  - qc-severity
- id: qc-figures
  title: Lấy mẫu, số liệu, ghi chép
  lessons:
  - qc-sampling
  - qc-defect-rates
  - qc-measurements
  - qc-records
  - qc-shift-handover
- id: qc-corrective-actions
  title: Báo lỗi và khắc phục
  lessons:
  - qc-defect-report
  - qc-containment
  - qc-root-cause
  - qc-corrective-action
  - qc-verification
- id: qc-suppliers-and-customers
  title: Nhà cung cấp và khách hàng
  lessons:
  - qc-incoming-material
  - qc-customer-complaint
  - qc-shipment-inspection
  - qc-factory-audit
  - qc-audit-findings
- id: qc-interpreting-for-managers
  title: Phiên dịch cho sếp
  lessons:
  - qc-interpreting
  - qc-quality-meeting
  - qc-mainland-managers
  - qc-taiwanese-managers
  - qc-negotiating
