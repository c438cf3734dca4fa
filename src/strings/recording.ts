export const recordingStrings = {
  record: 'Ghi âm giọng bạn',
  stopRecording: 'Dừng ghi âm',
  stopPlayback: 'Dừng nghe',
  phases: { recording: 'Bạn đọc đi', playingModel: 'Giọng mẫu', playingOwn: 'Giọng bạn' },
  failed: 'Chưa ghi âm được. Hãy thử lại.',
  deniedTitle: 'Cần bật micro',
  deniedMessage:
    'Để nghe lại giọng mình, hãy cho Vào Ca dùng micro. Bản ghi không được lưu hay gửi đi.',
  openSettings: 'Mở cài đặt của máy',
};
