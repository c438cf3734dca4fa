<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f4f3f0; color: #1b1f24; font: 16px/1.5 Arial, sans-serif">
    <div style="max-width: 400px; margin: 0 auto; padding: 24px; border-radius: 14px; background: #ffffff">
      <p style="margin: 0; color: #b8480b; font-size: 24px; font-weight: bold">Vào Ca</p>
      <p>Nhập mã này vào ứng dụng để đăng nhập:</p>
      <p style="margin: 0; padding: 12px; border-radius: 14px; background: #fde9d9; color: #8a3708; font-size: 32px; font-weight: bold; letter-spacing: 6px; text-align: center">{{.Code}}</p>
      <p>Hoặc bấm nút này trên chính điện thoại mà bạn vừa nhập email:</p>
      <a href="{{.LinkURL}}" style="display: block; padding: 14px; border-radius: 14px; background: #b8480b; color: #ffffff; font-weight: bold; text-align: center; text-decoration: none">Đăng nhập Vào Ca</a>
      <p style="margin: 24px 0 0; color: #5a626d; font-size: 14px">
        Mã và liên kết chỉ dùng được một lần, trong {{.LifetimeMinutes}} phút. Đừng đưa mã cho người khác.
        Nếu bạn không yêu cầu đăng nhập, hãy bỏ qua email này.
      </p>
    </div>
  </body>
</html>
