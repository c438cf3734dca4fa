<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Đăng nhập Vào Ca</title>
    <style nonce="{{.Nonce}}">
      :root { --background: #f4f3f0; --surface: #fff; --border: #e1dfda; --text: #1b1f24; --muted: #5a626d; --brand: #b8480b; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #121418; --surface: #1e2127; --border: #32363f; --text: #f1f2f4; --muted: #a3aab5; --brand: #f7b98f; }
      }
      body { margin: 0; background: var(--background); color: var(--text); font: 1.0625rem/1.5 system-ui, sans-serif; }
      main { max-width: 24rem; margin: 0 auto; padding: 14vh 1.5rem 2rem; }
      header { color: var(--muted); }
      header strong { display: block; color: var(--brand); font-size: 2rem; line-height: 1.2; }
      h1 { margin: 2.5rem 0 0.5rem; font-size: 1.5rem; line-height: 1.25; }
      h2 { margin: 0 0 0.25rem; font-size: 1rem; }
      p { margin: 0; color: var(--muted); }
      a { display: block; margin-top: 1.5rem; padding: 1rem; border-radius: 0.875rem; background: #b8480b; color: #fff; font-weight: 700; text-align: center; text-decoration: none; }
      a:active { background: #8a3708; }
      aside { margin-top: 2rem; padding: 1rem 1.25rem; border: 1px solid var(--border); border-radius: 0.875rem; background: var(--surface); font-size: 1rem; }
    </style>
  </head>
  <body>
    <main>
      <header><strong>Vào Ca</strong>Tiếng Trung công xưởng</header>
      <section id="valid-link" hidden>
        <h1>Còn một bước nữa</h1>
        <p>Bấm nút này trên chính điện thoại mà bạn vừa nhập email.</p>
        <a id="open-app">Mở ứng dụng để đăng nhập</a>
      </section>
      <section id="invalid-link">
        <h1>Không đọc được liên kết</h1>
        <p>Bạn hãy mở lại liên kết trong email mới nhất.</p>
      </section>
      <aside>
        <h2>Không mở được ứng dụng?</h2>
        <p>Quay lại Vào Ca và nhập mã 6 số có trong email.</p>
      </aside>
    </main>
    <script nonce="{{.Nonce}}">
      const linkToken = new URLSearchParams(location.hash.slice(1)).get('linkToken');
      if (linkToken) {
        document.getElementById('open-app').href = 'vaoca://sign-in?' + new URLSearchParams({ linkToken });
        document.getElementById('valid-link').hidden = false;
        document.getElementById('invalid-link').hidden = true;
      }
    </script>
  </body>
</html>
