// Usage: ModuleTestsKt CASE_NAME DIRECTORY. A failed check ends the process with its stack trace.

import com.chalkpoint.modules.ErrorCode
import com.chalkpoint.modules.backup.BackupDirectory
import com.chalkpoint.modules.files.readLimitedText
import com.chalkpoint.modules.files.writeTextFile
import com.chalkpoint.modules.getErrorCode
import com.chalkpoint.modules.media.ExportOptions
import com.chalkpoint.modules.media.GifWriter
import com.chalkpoint.modules.media.MediaJni
import java.io.File
import java.nio.ByteBuffer
import java.nio.file.Files
import javax.imageio.ImageIO

private val GIF_OPTIONS = ExportOptions("gif", "", 2, 2, 1f, 25, listOf("#28599B", "#FF0000"), null)

private fun createRedPixels(pixelCount: Int = 4): ByteBuffer =
  ByteBuffer.allocateDirect(pixelCount * 4).apply {
    repeat(pixelCount) { putInt(0xFF0000FF.toInt()) }
  }

private fun getFailure(work: () -> Any?): Throwable =
  checkNotNull(runCatching(work).exceptionOrNull())

private fun createBackupDirectory(parent: File) =
  BackupDirectory(File(parent, "backup"), File(parent, "staging"))

private val TESTS_BY_NAME: Map<String, (File) -> Unit> =
  mapOf(
    "GifWriter writes a GIF that ImageIO decodes" to { directory ->
      val file = File(directory, "play.gif")
      GifWriter(GIF_OPTIONS, file).use {
        it.appendFrame(createRedPixels(), 1)
        it.finish()
      }
      check(ImageIO.read(file).getRGB(1, 1) == 0xFFFF0000.toInt())
    },
    "GifWriter deletes an unfinished file" to { directory ->
      val file = File(directory, "play.gif")
      GifWriter(GIF_OPTIONS, file).use { it.appendFrame(createRedPixels(), 1) }
      check(!file.exists())
    },
    "GifWriter rejects a short or indirect buffer" to { directory ->
      GifWriter(GIF_OPTIONS, File(directory, "play.gif")).use {
        check(getFailure { it.appendFrame(createRedPixels(3), 1) } is IllegalArgumentException)
        check(getFailure { it.appendFrame(ByteBuffer.allocate(16), 1) } is IllegalArgumentException)
      }
    },
    "GifWriter reports a full disk" to { directory ->
      val file = File(directory, "play.gif")
      Files.createSymbolicLink(file.toPath(), File("/dev/full").toPath())
      GifWriter(GIF_OPTIONS, file).use {
        it.appendFrame(createRedPixels(), 1)
        check(getErrorCode(getFailure { it.finish() }) == ErrorCode.DISK_FULL)
      }
    },
    "convertRgbaToYuv420 fills interleaved plane views" to { _ ->
      val y = ByteBuffer.allocateDirect(8)
      val chroma = ByteBuffer.allocateDirect(4)
      val v = chroma.duplicate().position(1).slice()
      MediaJni.convertRgbaToYuv420(createRedPixels(8), 4, 2, y, 4, chroma, v, 4, 2)
      check(List(8) { y.get(it).toInt() } == List(8) { 63 })
      check(List(4) { chroma.get(it).toUByte().toInt() } == listOf(102, 240, 102, 240))
    },
    "writeTextFile replaces, appends and creates directories" to { directory ->
      val file = File(directory, "exports/backup.chalkpoint")
      writeTextFile(file, "an earlier and longer text", shouldAppend = false)
      writeTextFile(file, "é", shouldAppend = false)
      writeTextFile(file, "🎾", shouldAppend = true)
      check(file.readText() == "é🎾")
    },
    "readLimitedText reads a file of exactly the limit" to { _ ->
      val text = "é🎾".repeat(5000)
      check(readLimitedText(text.byteInputStream(), -1, 30_000) == text)
    },
    "readLimitedText refuses a reported size before reading" to { _ ->
      val input = "text".byteInputStream()
      check(getErrorCode(getFailure { readLimitedText(input, 4, 3) }) == ErrorCode.FILE_TOO_LARGE)
      check(input.available() == 4)
    },
    "readLimitedText refuses a long stream of unknown size" to { _ ->
      check(
        getErrorCode(getFailure { readLimitedText("text".byteInputStream(), -1, 3) }) ==
          ErrorCode.FILE_TOO_LARGE,
      )
    },
    "BackupDirectory saves, replaces and deletes a file" to { directory ->
      val backups = createBackupDirectory(directory)
      val source = File(directory, "source")
      for (text in listOf("first", "second")) {
        source.writeText(text)
        backups.saveFile(source, "a.chalkpoint")
        check(backups.listFiles().map { backups.readFile(it.name) } == listOf(text))
      }
      backups.deleteFile("a.chalkpoint")
      check(backups.listFiles().isEmpty())
    },
    "BackupDirectory keeps the earlier file when a save fails" to { directory ->
      val backups = createBackupDirectory(directory)
      backups.saveFile(File(directory, "source").apply { writeText("first") }, "a.chalkpoint")
      getFailure { backups.saveFile(File(directory, "missing"), "a.chalkpoint") }
      check(backups.listFiles().map { it.readText() } == listOf("first"))
    },
  )

fun main(arguments: Array<String>) = TESTS_BY_NAME.getValue(arguments[0])(File(arguments[1]))
