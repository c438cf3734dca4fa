export const commonStrings = {
  appName: 'Vào Ca',
  appSubtitle: 'Tiếng Trung công xưởng',
  back: 'Quay lại',
  close: 'Đóng',
  exit: 'Thoát',
  cancel: 'Thôi',
  continue: 'Tiếp tục',
  retry: 'Thử lại',
  goHome: 'Về trang chủ',
  progress: 'Tiến độ',
  percent: (ratio: number) => `${Math.round(ratio * 100)}%`,
};
