export const accountStrings = {
  title: 'Tài khoản',
  signInBenefit: 'Đăng nhập để giữ tiến độ',
  notSynced: 'Chưa đồng bộ',
  notSyncedOnTwoLines: 'Chưa\nđồng bộ',
  notSyncedHint: 'Mở trang tài khoản',

  newPhone: {
    title: 'Mừng bạn quay lại!',
    message: 'Đăng nhập như trên máy cũ để lấy lại bài đã học, thẻ ôn và chuỗi ngày.',
  },

  intro: {
    title: 'Đổi máy vẫn học tiếp',
    message: 'Đăng nhập để giữ bài đã học, thẻ ôn và chuỗi ngày. Không cần mật khẩu.',
    reinstallWarning: 'Chưa đăng nhập mà cài lại ứng dụng hoặc đổi máy là mất tiến độ.',
    expiredTitle: 'Hãy đăng nhập lại',
    expiredMessage: 'Máy này đã bị đăng xuất. Tiến độ vẫn còn trên máy nhưng chưa được đồng bộ.',
    lastAccount: 'Tài khoản bạn đã dùng',
    staySignedOut: 'Học tiếp, không đăng nhập',
    connecting: 'Đang kết nối…',
  },

  methods: {
    phone: {
      select: 'Dùng số điện thoại',
      title: 'Nhận mã qua tin nhắn',
      label: 'Số điện thoại',
      placeholder: 'Ví dụ: 0912 345 678',
      codeHint: 'Mã nằm trong tin nhắn, dùng được trong 10 phút.',
    },
    email: {
      select: 'Dùng email',
      title: 'Nhận mã qua email',
      label: 'Email',
      placeholder: 'Ví dụ: lan@example.com',
      codeHint: 'Hoặc bấm liên kết trong thư. Chưa thấy thư thì xem mục Thư rác.',
    },
  },
  identifierHint: 'Lần đầu đăng nhập là có ngay tài khoản mới.',
  separateAccounts:
    'Số điện thoại và email là hai tài khoản riêng. Đổi máy thì đăng nhập như cũ nhé.',
  sendCode: 'Gửi mã',

  code: {
    title: 'Nhập mã 6 số',
    label: 'Mã 6 số',
    sentTo: 'Đã gửi mã đến',
    confirm: 'Xác nhận',
    resend: 'Gửi lại mã',
    resendCountdown: (seconds: number) => `Gửi lại mã sau ${seconds} giây`,
  },

  errors: {
    invalid_phone: 'Số này chưa đúng. Hãy nhập số di động, ví dụ 0912 345 678.',
    invalid_email: 'Email này chưa đúng. Bạn xem lại nhé.',
    invalid_code: 'Mã chưa đúng. Hãy nhập mã mới nhất.',
    challenge_expired: 'Mã đã hết hạn. Hãy bấm “Gửi lại mã”.',
    too_many_guesses: 'Nhập sai nhiều lần quá. Hãy lấy mã mới.',
    no_challenge: 'Liên kết này đã cũ hoặc là của máy khác. Hãy lấy mã mới trên máy này.',
    method_disabled: 'Lúc này chưa gửi được mã. Bạn thử lại sau nhé.',
    unauthorized: 'Chưa xóa được tài khoản. Hãy đăng nhập rồi làm lại.',
    network: 'Không kết nối được. Hãy kiểm tra mạng rồi thử lại.',
    invalid_response: 'Mạng này chưa vào được Internet. Hãy thử Wi-Fi khác hoặc 4G.',
  },
  unknownError: 'Đang có trục trặc. Bạn thử lại sau ít phút nhé.',
  rateLimited: (minutes: number) =>
    `Bạn thử nhiều lần quá. Hãy chờ ${minutes <= 60 ? `${minutes} phút` : `${Math.ceil(minutes / 60)} giờ`} nữa.`,

  conflict: {
    title: 'Máy đang có tiến độ của tài khoản khác',
    message: (owner: string | null) =>
      `Bạn muốn làm gì với tiến độ của ${owner ?? 'người dùng trước'}?`,
    replace: 'Chỉ dùng tiến độ của tôi',
    replaceDescription: 'Tiến độ kia sẽ bị xóa khỏi máy này.',
    merge: 'Gộp vào tài khoản của tôi',
    mergeDescription: 'Chọn khi cả hai đều là của bạn. Gộp rồi không tách ra được.',
    cancel: 'Thôi, không đăng nhập',
    unsyncedWarning: 'Tài khoản kia còn phần học chưa đồng bộ. Phần đó sẽ mất hẳn.',
  },

  restore: {
    loading: {
      title: 'Đang lấy lại tiến độ',
      message: 'Bài đã học, thẻ ôn và chuỗi ngày của bạn đang về máy.',
      action: 'Đang tải…',
    },
    failed: {
      title: 'Chưa lấy được tiến độ',
      message: 'Tiến độ vẫn còn trong tài khoản. Hãy kiểm tra mạng rồi thử lại.',
      action: 'Thử lại',
    },
    empty: {
      title: 'Tài khoản này chưa có tiến độ',
      message:
        'Bài học từ giờ sẽ được lưu vào đây. Nếu từng học rồi, có thể bạn đã dùng số hoặc email khác.',
      action: 'Bắt đầu học',
    },
    switchAccount: 'Dùng tài khoản khác',
  },

  syncTitles: {
    synced: 'Đã đồng bộ',
    syncing: 'Đang đồng bộ…',
    pending: 'Chưa đồng bộ',
    offline: 'Chưa đồng bộ',
    failed: 'Chưa đồng bộ',
  },
  syncMessages: {
    synced: 'Tiến độ đã được lưu an toàn.',
    syncing: 'Bạn cứ học tiếp, không cần chờ.',
    pending: 'Phần vừa học mới chỉ có trên máy này.',
    offline: 'Đang mất mạng. Có mạng lại sẽ tự đồng bộ.',
    failed: 'Chưa kết nối được. Tiến độ vẫn còn trên máy.',
  },
  lastSynced: (time: string, day: string) => `Lần cuối: ${time} ${day}`,
  today: 'hôm nay',
  syncNow: 'Đồng bộ ngay',
  syncNeedsNetwork: 'Kết nối mạng để đồng bộ',
  stats: { lessons: 'Bài đã học', cards: 'Thẻ ôn', streak: 'Ngày liền' },
  signedIn: 'Đã đăng nhập',
  dataSection: 'Dữ liệu',

  signOut: {
    action: 'Đăng xuất',
    title: 'Đăng xuất?',
    message: 'Tiến độ vẫn còn trên máy này. Phần chưa đồng bộ sẽ được lưu khi bạn đăng nhập lại.',
    confirm: 'Đăng xuất khỏi máy này',
  },

  deletion: {
    action: 'Xóa tài khoản',
    description: 'Không lấy lại được',
    title: 'Xóa tài khoản?',
    message: 'Tài khoản và tiến độ lưu trong đó sẽ bị xóa hẳn, không lấy lại được.',
    localDataKept: 'Không chọn thì tiến độ trên máy vẫn còn.',
    localDataCleared: 'Tiến độ trên máy này cũng sẽ bị xóa.',
    confirm: 'Xóa hẳn tài khoản',
    done: 'Đã xóa tài khoản.',
  },

  reset: {
    action: 'Đặt lại trên máy này',
    description: 'Xóa tiến độ và cài đặt khỏi máy',
    title: 'Đặt lại trên máy này?',
    messageWithAccount:
      'Máy sẽ trở về như lúc mới cài. Tiến độ vẫn còn trong tài khoản, đăng nhập là có lại.',
    messageWithoutAccount:
      'Máy sẽ trở về như lúc mới cài. Bạn chưa có tài khoản nên tiến độ sẽ mất hẳn.',
    confirm: 'Đặt lại',
    unsyncedTitle: 'Còn phần chưa đồng bộ',
    unsyncedMessage: 'Có phần học chưa lưu được vào tài khoản. Đặt lại bây giờ là mất phần đó.',
    discard: 'Tôi chấp nhận mất phần đó',
  },
};
