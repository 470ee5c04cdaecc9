{{ $language := printf "%v" .Data.language }}
<div style="max-width: 480px; margin: 0 auto; font-family: Inter, Helvetica, Arial, sans-serif; color: #0c1424">
  <p style="margin: 0; padding: 16px 20px; border-radius: 16px; background: #16263f; color: #ffffff; font-size: 18px; font-weight: 800">Vigiamar</p>
  <p style="margin: 24px 0 16px; font-size: 17px; line-height: 1.5">
    {{ if eq $language "en" }}Enter this code in the app to choose a new password.
    {{ else if eq $language "pt" }}Introduza este código na app para escolher uma nova palavra-passe.
    {{ else }}Escribe este código en la app para elegir una contraseña nueva.{{ end }}
  </p>
  <p style="margin: 0; padding: 20px; border-radius: 16px; background: #f3f5f8; font-size: 34px; font-weight: 800; letter-spacing: 6px; text-align: center">{{ .Token }}</p>
  <p style="margin: 16px 0; color: #55647a; font-size: 14px; line-height: 1.5">
    {{ if eq $language "en" }}Give it to nobody. If you did not ask for it, ignore this message.
    {{ else if eq $language "pt" }}Não o dê a ninguém. Se não o pediu, ignore esta mensagem.
    {{ else }}No se lo des a nadie. Si no lo has pedido, ignora este mensaje.{{ end }}
  </p>
</div>
